import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { type StyleProp, StyleSheet, type ViewStyle } from 'react-native';

import { applyOpacity, defineStyles, radii, spacing, type TextVariant, useTheme } from '../theme';

import { AppText } from './AppText';
import { Photo } from './Photo';
import { Touchable } from './Touchable';

interface PhotoTileProps {
  photo: number;
  overline: string;
  title: string;
  titleVariant?: TextVariant;
  /** Drawn over the photograph. */
  children?: ReactNode;
  onPress: () => void;
  style?: StyleProp<ViewStyle>;
  testID?: string;
}

/** A button that is one photograph, with its title at the foot. */
export function PhotoTile({
  photo,
  overline,
  title,
  titleVariant = 'rowTitle',
  children,
  style,
  ...touchableProps
}: PhotoTileProps): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors;
  return (
    <Touchable
      accessibilityLabel={`${overline}: ${title}`}
      style={[styles.tile, style]}
      {...touchableProps}
    >
      <Photo source={photo} style={StyleSheet.absoluteFill} />
      <LinearGradient
        colors={[applyOpacity(background, 0), applyOpacity(background, 0.88)]}
        start={{ x: 0.62, y: 0.15 }}
        end={{ x: 0.42, y: 1 }}
        style={StyleSheet.absoluteFill}
      />
      {children}
      <AppText variant="overline">{overline}</AppText>
      <AppText variant={titleVariant}>{title}</AppText>
    </Touchable>
  );
}

const useStyles = defineStyles((colors) => ({
  tile: {
    minHeight: 94,
    justifyContent: 'flex-end',
    overflow: 'hidden',
    padding: spacing.md,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.background,
  },
}));

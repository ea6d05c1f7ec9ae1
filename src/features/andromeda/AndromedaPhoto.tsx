import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';

import { applyOpacity, defineStyles, radii, spacing, useTheme } from '../../theme';
import { ObjectPhoto } from '../pictures';

import { ANDROMEDA_ID } from './messageProgress';

interface AndromedaPhotoProps {
  /** Icon buttons in the photograph's upper corner. */
  actions?: ReactNode;
  children: ReactNode;
}

/** A card with the galaxy's photograph above its children. */
export function AndromedaPhoto({ actions, children }: AndromedaPhotoProps): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors;

  return (
    <View style={styles.frame}>
      <ObjectPhoto objectId={ANDROMEDA_ID} style={styles.photo} />
      <LinearGradient
        colors={[applyOpacity(background, 0), background]}
        locations={[0.55, 1]}
        style={styles.photo}
      />
      <View style={styles.content}>{children}</View>
      <View style={styles.actions}>{actions}</View>
    </View>
  );
}

const PHOTO_HEIGHT = 240;

const useStyles = defineStyles((colors) => ({
  frame: {
    overflow: 'hidden',
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.background,
  },
  photo: { position: 'absolute', top: 0, left: 0, right: 0, height: PHOTO_HEIGHT },
  actions: { position: 'absolute', top: spacing.sm, right: spacing.sm, flexDirection: 'row' },
  content: { gap: spacing.sm, padding: spacing.lg, paddingTop: PHOTO_HEIGHT - spacing.xl },
}));

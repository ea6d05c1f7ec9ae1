import { LinearGradient } from 'expo-linear-gradient';
import type { ReactElement, ReactNode } from 'react';
import { StyleSheet, View } from 'react-native';

import { applyOpacity, defineStyles, spacing, useTheme } from '../theme';

import { Card } from './Card';

interface PictureCardProps {
  /** Fills the right part of the card, and fades out under the text. */
  picture: ReactNode;
  children: ReactNode;
  testID?: string;
}

export function PictureCard({ picture, children, testID }: PictureCardProps): ReactElement {
  const styles = useStyles();
  const { background } = useTheme().colors;

  return (
    <Card style={styles.card} testID={testID}>
      <View style={styles.picture} aria-hidden>
        {picture}
        <LinearGradient
          colors={[background, applyOpacity(background, 0.6), applyOpacity(background, 0)]}
          locations={[0, 0.25, 0.55]}
          start={{ x: 0, y: 0 }}
          end={{ x: 1, y: 0 }}
          style={StyleSheet.absoluteFill}
        />
      </View>
      {children}
    </Card>
  );
}

const useStyles = defineStyles((colors) => ({
  card: {
    minHeight: 124,
    gap: spacing.xs,
    justifyContent: 'center',
    backgroundColor: colors.background,
  },
  picture: {
    ...StyleSheet.absoluteFill,
    left: '54%',
    alignItems: 'flex-end',
    justifyContent: 'center',
  },
}));

import type { ReactElement } from 'react';
import { View, type ViewProps } from 'react-native';

import { defineStyles, radii, spacing } from '../theme';

interface CardProps extends ViewProps {
  /** The one card that a screen leads with. */
  isLead?: boolean;
}

export function Card({ isLead, style, ...viewProps }: CardProps): ReactElement {
  const styles = useStyles();
  return <View style={[styles.card, isLead && styles.lead, style]} {...viewProps} />;
}

const useStyles = defineStyles((colors) => ({
  card: {
    overflow: 'hidden',
    padding: spacing.lg,
    borderRadius: radii.card,
    borderWidth: 1,
    borderColor: colors.glassEdge,
    backgroundColor: colors.fill,
  },
  lead: { borderColor: colors.borderAccent, backgroundColor: colors.leadCard },
}));

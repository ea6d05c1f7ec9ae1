import { defineStyles, spacing } from '../../theme';

/** Shared by the cards that describe a satellite, an aircraft and a planet host. */
export const useDetailStyles = defineStyles((colors) => ({
  card: { gap: spacing.md },
  line: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  fill: { flex: 1 },
  divider: { height: 1, backgroundColor: colors.borderSubtle },
}));

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SheetGrip } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';
import { sizes } from '../../theme';

export const TOGGLE_HEIGHT = 28;

interface SheetToggleProps {
  isExpanded: boolean;
  onPress: () => void;
}

/** The sheet's grip as a button, for those who cannot drag it. */
export function SheetToggle({ isExpanded, onPress }: SheetToggleProps): ReactElement {
  const { t } = useTranslation();
  return (
    <Touchable
      accessibilityLabel={t(isExpanded ? 'explore.showMap' : 'explore.showCards')}
      aria-expanded={isExpanded}
      onPress={onPress}
      style={styles.toggle}
      testID="explore-sheet-toggle"
    >
      <SheetGrip />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  // The sheet clips a hitSlop, so the target extends over the top edge of the cards instead.
  toggle: { zIndex: 1, height: sizes.touchTarget, marginBottom: TOGGLE_HEIGHT - sizes.touchTarget },
});

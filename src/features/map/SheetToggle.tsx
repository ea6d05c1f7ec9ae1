import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';

import { SheetGrip } from '../../components/Sheet';
import { Touchable } from '../../components/Touchable';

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
      hitSlop={8}
      onPress={onPress}
      style={styles.toggle}
      testID="explore-sheet-toggle"
    >
      <SheetGrip />
    </Touchable>
  );
}

const styles = StyleSheet.create({ toggle: { height: TOGGLE_HEIGHT } });

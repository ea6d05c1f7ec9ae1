import { BottomSheetScrollView } from '@gorhom/bottom-sheet';
import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useEffect } from 'react';
import { useWindowDimensions, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { SkyTarget } from '../../astronomy/objectPosition';
import { Button } from '../../components/Button';
import { Sheet } from '../../components/Sheet';
import { useBackButton } from '../../components/useBackButton';
import { useIsScreenVisible } from '../../components/useIsScreenVisible';
import { useObject } from '../../state/findObject';
import { selectObject, startGuidance, useSkyStore } from '../../state/skyStore';
import { defineStyles, spacing } from '../../theme';

import { ObjectDetails } from './ObjectDetails';
import { ObjectHeader } from './ObjectHeader';
import { useObjectView } from './useObjectView';

/** Without the home bar. The rest of the screen keeps the selected object in view. */
const PREFERRED_HEIGHT = 470;
const MAX_HEIGHT_FRACTION = 0.62;

interface ObjectSheetProps {
  /** Reports how much of the screen's foot the sheet covers: 0 when it is closed. */
  onHeightChange: (height: number) => void;
}

function closeSheet(): void {
  selectObject(null);
}

/** Describes `skyStore.selectedObjectId`. */
export function ObjectSheet({ onHeightChange }: ObjectSheetProps): ReactElement | null {
  const selectedObjectId = useSkyStore((sky) => sky.selectedObjectId);
  const target = useObject(selectedObjectId);
  const isOpen = target !== undefined;
  const { bottom } = useSafeAreaInsets();
  const height = Math.min(
    PREFERRED_HEIGHT + bottom,
    Math.round(useWindowDimensions().height * MAX_HEIGHT_FRACTION),
  );

  useBackButton(useIsScreenVisible() && isOpen, closeSheet);

  useEffect(() => onHeightChange(isOpen ? height : 0), [onHeightChange, isOpen, height]);

  // A plane that leaves the live data must not stay selected, which would keep the tab bar hidden.
  useEffect(() => {
    if (selectedObjectId !== null && !isOpen) closeSheet();
  }, [selectedObjectId, isOpen]);

  if (!target) return null;
  return (
    <Sheet
      snapPoints={[height]}
      enableDynamicSizing={false}
      enablePanDownToClose
      onClose={closeSheet}
    >
      <SheetContent key={target.id} target={target} />
    </Sheet>
  );
}

function SheetContent({ target }: { target: SkyTarget }): ReactElement {
  const styles = useStyles();
  const navigation = useNavigation();
  const { bottom } = useSafeAreaInsets();
  const view = useObjectView(target);
  const { t, timeMs } = view;

  return (
    <View style={styles.content} testID="object-sheet">
      <ObjectHeader view={view} onClose={closeSheet} />
      <BottomSheetScrollView contentContainerStyle={styles.details} testID="object-details">
        <ObjectDetails view={view} />
      </BottomSheetScrollView>
      <View style={[styles.actions, { paddingBottom: Math.max(bottom, spacing.md) }]}>
        <Button
          icon="navigate-outline"
          label={t('objectSheet.guideMe')}
          onPress={() => startGuidance(target.id)}
          style={styles.action}
          testID="object-guide"
        />
        <Button
          variant="secondary"
          icon="bookmark-outline"
          label={t('objectSheet.keepSky')}
          onPress={() => navigation.navigate('PosterComposer', { objectId: target.id, timeMs })}
          style={styles.action}
          testID="object-keep"
        />
      </View>
    </View>
  );
}

const useStyles = defineStyles((colors) => ({
  content: { flex: 1 },
  details: { gap: spacing.sm, paddingHorizontal: spacing.screen, paddingBottom: spacing.sm },
  actions: {
    flexDirection: 'row',
    gap: spacing.md,
    paddingHorizontal: spacing.screen,
    paddingTop: spacing.sm + 2,
    borderTopWidth: 1,
    borderTopColor: colors.glassEdge,
  },
  action: { flex: 1 },
}));

import { clamp } from 'es-toolkit';
import { type ReactElement, type ReactNode, useDeferredValue } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Keyboard,
  KeyboardAvoidingView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';

import type { Town } from '../../catalog/towns';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { IconButton } from '../../components/IconButton';
import { InlineError } from '../../components/InlineError';
import { ScreenBackground } from '../../components/ScreenBackground';
import { SearchField } from '../../components/SearchField';
import { sizes, spacing } from '../../theme';

import { TownList } from './TownList';
import { TownMap } from './TownMap';
import { useIsKeyboardOpen } from './useIsKeyboardOpen';
import { useTownChoice } from './useTownChoice';

/** The height of the titles, the field, four rows and the buttons. The map gets the rest. */
const FORM_HEIGHT = 540;
const MIN_MAP_HEIGHT = 92;
const MAX_MAP_HEIGHT = 260;

interface TownPickerProps {
  overline: string;
  title: string;
  hint?: string;
  initialTownId?: number;
  getConfirmLabel: (town: Town) => string;
  onConfirm: (town: Town) => void;
  onClose?: () => void;
  error?: string;
  /** A secondary button, below the one that confirms. */
  action?: ReactNode;
}

/** A full screen: the night-lights map, a search field and the matching towns. */
export function TownPicker({
  overline,
  title,
  hint,
  initialTownId,
  getConfirmLabel,
  onConfirm,
  onClose,
  error,
  action,
}: TownPickerProps): ReactElement {
  const { t } = useTranslation();
  const { top, bottom } = useSafeAreaInsets();
  const { width, height, fontScale } = useWindowDimensions();
  const isKeyboardOpen = useIsKeyboardOpen();
  const { query, setQuery, towns, selectedTown, selectTown } = useTownChoice(initialTownId);
  // The map is slower to draw than a keystroke may be.
  const mapTowns = useDeferredValue(towns);
  const mapSelection = useDeferredValue(selectedTown);
  const mapHeight = clamp(
    height - top - bottom - FORM_HEIGHT * fontScale,
    MIN_MAP_HEIGHT,
    MAX_MAP_HEIGHT,
  );
  const closeButton = onClose && (
    <IconButton
      icon="chevron-back"
      accessibilityLabel={t('common.back')}
      onPress={onClose}
      testID="screen-back"
    />
  );

  return (
    <View style={styles.fill} testID="town-picker">
      <ScreenBackground />
      {!isKeyboardOpen && (
        <TownMap
          towns={mapTowns}
          selectedTown={mapSelection}
          width={width}
          top={top}
          height={mapHeight}
        />
      )}
      <KeyboardAvoidingView behavior="padding" style={styles.fill}>
        <View
          style={[
            styles.column,
            {
              paddingTop: top + spacing.sm,
              paddingBottom: isKeyboardOpen ? spacing.sm : Math.max(bottom, spacing.md),
            },
          ]}
        >
          {!isKeyboardOpen && (
            <View style={styles.titles}>
              <View style={[styles.mapArea, { height: mapHeight - spacing.sm }]}>
                {closeButton}
              </View>
              <AppText variant="overline">{overline}</AppText>
              <AppText variant={mapHeight > MIN_MAP_HEIGHT ? 'title' : 'subheading'} role="heading">
                {title}
              </AppText>
              {error !== undefined ? (
                <InlineError message={error} />
              ) : (
                hint !== undefined && <AppText>{hint}</AppText>
              )}
            </View>
          )}
          <View style={styles.searchRow}>
            {isKeyboardOpen && closeButton}
            <View style={styles.fill}>
              <SearchField
                label={t('location.searchLabel')}
                value={query}
                onChangeText={setQuery}
                testID="town-input"
              />
            </View>
          </View>
          <View style={styles.fill}>
            <TownList
              towns={towns}
              query={query}
              selectedTownId={selectedTown?.id}
              onSelect={(town) => {
                selectTown(town);
                Keyboard.dismiss();
              }}
            />
          </View>
          <View style={styles.buttons}>
            <Button
              label={selectedTown ? getConfirmLabel(selectedTown) : t('location.chooseTown')}
              isDisabled={!selectedTown}
              onPress={() => selectedTown && onConfirm(selectedTown)}
              testID="town-confirm"
            />
            {!isKeyboardOpen && action}
          </View>
        </View>
      </KeyboardAvoidingView>
    </View>
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.md, paddingHorizontal: spacing.screen },
  titles: { gap: spacing.xs, paddingBottom: spacing.xs },
  mapArea: { minHeight: sizes.touchTarget, alignItems: 'flex-start' },
  searchRow: { flexDirection: 'row', alignItems: 'center', gap: spacing.sm },
  buttons: { gap: spacing.xs },
});

import { useNavigation } from '@react-navigation/native';
import { type ReactElement, useCallback, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { MAXIMUM_YEAR, MINIMUM_YEAR } from '../../astronomy/supportedYears';
import { getLocalParts, resolveLocalTime } from '../../astronomy/timeZones';
import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { DateTimeWheel } from '../../components/DateTimeWheel';
import { GlassPanel } from '../../components/GlassPanel';
import { Icon } from '../../components/Icon';
import { IconButton } from '../../components/IconButton';
import { Touchable } from '../../components/Touchable';
import { useLanguage } from '../../i18n';
import { setTimeTravel, useSkyStore } from '../../state/skyStore';
import { useSkyMoment } from '../../state/useSkyMoment';
import { formatDate, formatTime } from '../../text/formatDateTime';
import { spacing } from '../../theme';

import { TimeScrubber } from './TimeScrubber';
import { addLocalDays, clampToSupportedYears } from './scrubberRange';
import type { SkyController } from './skyController';
import { closePanel, useSkyViewStore } from './skyViewStore';

/** Moves the sky through the night, or to any date from 1900 to 2100. */
export function TimePanel({ controller }: { controller: SkyController }): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const navigation = useNavigation();
  const { timeMs, site } = useSkyMoment();
  const { timeZone } = site;
  const [isPickingDate, setIsPickingDate] = useState(false);
  const date = formatDate(timeMs, timeZone, language, 'long');

  const travelTo = useCallback(
    (targetMs: number) =>
      setTimeTravel({
        site: useSkyStore.getState().timeTravel?.site,
        timeMs: clampToSupportedYears(targetMs, timeZone),
      }),
    [timeZone],
  );

  function changeSite(): void {
    closePanel();
    setTimeTravel(null);
    navigation.navigate('TownPicker');
  }

  return (
    <GlassPanel style={styles.panel} testID="time-panel">
      <View style={styles.row}>
        <IconButton
          icon="chevron-back"
          accessibilityLabel={t('sky.time.previousDay')}
          onPress={() => travelTo(addLocalDays(timeMs, -1, timeZone))}
          testID="previous-day"
        />
        <Touchable
          accessibilityLabel={`${date}, ${t('sky.time.pickDate')}`}
          aria-expanded={isPickingDate}
          onPress={() => setIsPickingDate(!isPickingDate)}
          style={styles.reading}
          testID="pick-date"
        >
          <ClockReading timeMs={timeMs} timeZone={timeZone} />
          <View style={styles.row}>
            <AppText variant="label" color="accent">
              {date}
            </AppText>
            <Icon name={isPickingDate ? 'chevron-up' : 'chevron-down'} size={14} color="accent" />
          </View>
        </Touchable>
        <IconButton
          icon="chevron-forward"
          accessibilityLabel={t('sky.time.nextDay')}
          onPress={() => travelTo(addLocalDays(timeMs, 1, timeZone))}
          testID="next-day"
        />
      </View>
      {isPickingDate ? (
        <DateTimeWheel
          value={getLocalParts(timeMs, timeZone)}
          onChange={(local) => travelTo(resolveLocalTime({ ...local, second: 0 }, timeZone).timeMs)}
          minimumYear={MINIMUM_YEAR}
          maximumYear={MAXIMUM_YEAR}
        />
      ) : (
        <TimeScrubber
          timeMs={timeMs}
          site={site}
          onPreview={controller.setFixedTime}
          onChange={travelTo}
        />
      )}
      <View style={[styles.row, styles.footer]}>
        <Button
          variant="text"
          icon="location-outline"
          label={t('sky.time.changePlace')}
          onPress={changeSite}
          testID="change-place"
        />
        <Button
          variant="text"
          label={t('common.done')}
          onPress={closePanel}
          style={styles.done}
          testID="time-panel-done"
        />
      </View>
    </GlassPanel>
  );
}

function ClockReading({ timeMs, timeZone }: { timeMs: number; timeZone: string }): ReactElement {
  const shownTimeMs = useSkyViewStore((view) => view.scrubTimeMs ?? timeMs);
  return (
    <AppText variant="valueLarge" color="accentHighlight">
      {formatTime(shownTimeMs, timeZone)}
    </AppText>
  );
}

const styles = StyleSheet.create({
  panel: { gap: spacing.md, paddingHorizontal: spacing.lg, paddingTop: spacing.md },
  row: { flexDirection: 'row', alignItems: 'center', gap: spacing.xs },
  reading: { flex: 1, alignItems: 'center' },
  footer: { justifyContent: 'space-between', marginTop: -spacing.md },
  done: { minWidth: 44 },
});

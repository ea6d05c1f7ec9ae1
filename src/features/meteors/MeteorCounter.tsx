import { type ReactElement, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet, View } from 'react-native';

import { Button } from '../../components/Button';
import { Screen } from '../../components/Screen';
import { LoadFailedState, LoadingState } from '../../components/StateCard';
import { useBottomInset } from '../../components/useBottomInset';
import { useServices } from '../../state/servicesContext';
import { useCurrentTime } from '../../state/useCurrentTime';
import { useStoredQuery } from '../../state/useStoredQuery';
import { findOpenMeteorLog, METEOR_TABLES, type MeteorLog } from '../../storage/meteorRepository';
import { spacing } from '../../theme';

import { CountPads } from './CountPads';
import { LimitingMagnitudeSheet } from './LimitingMagnitudeSheet';
import { LimitingMagnitudeStepper } from './LimitingMagnitudeStepper';
import { MagnitudeChips } from './MagnitudeChips';
import { SessionClock } from './SessionClock';
import { ShowerButton, ShowerSheet } from './ShowerSheet';
import { SubmitButton } from './SubmitButton';
import { CLOCK_STEP_MS, computeLiveWatchedMs } from './sessionTime';
import { type Counter, useCounter } from './useCounter';

export function MeteorCounter(): ReactElement {
  const query = useStoredQuery(METEOR_TABLES, findOpenMeteorLog);
  if (query.status === 'ready') return <CounterScreen log={query.data} />;
  return (
    <Screen>
      {query.status === 'failed' ? <LoadFailedState onRetry={query.retry} /> : <LoadingState />}
    </Screen>
  );
}

/** It does not scroll: a finger that slides on a pad must still count. */
function CounterScreen({ log }: { log: MeteorLog | null }): ReactElement {
  const { t } = useTranslation();
  const { clock } = useServices();
  const counter = useCounter(log);
  const bottomInset = useBottomInset();
  const [openSheet, setOpenSheet] = useState<'shower' | 'limitingMagnitude' | null>(null);
  const latestMeteor = log?.meteors.at(-1);

  return (
    <View style={styles.fill}>
      <Screen
        isScrollable={false}
        overline={t('meteors.counter.overline')}
        actions={
          <ShowerButton showerCode={counter.showerCode} onPress={() => setOpenSheet('shower')} />
        }
        testID="meteor-counter"
      >
        <View style={[styles.column, { paddingBottom: Math.max(bottomInset, spacing.sm) }]}>
          <SessionClock log={log} />
          <CountPads meteors={log?.meteors ?? []} counter={counter} />
          <MagnitudeChips
            magnitude={latestMeteor?.magnitude ?? null}
            isDisabled={!latestMeteor}
            onChange={counter.setLatestMagnitude}
          />
          <SessionButtons counter={counter} canUndo={!!latestMeteor} />
          <LimitingMagnitudeStepper
            value={counter.limitingMagnitude}
            onChange={(limitingMagnitude) => counter.updateSettings({ limitingMagnitude })}
            onOpenGuide={() => setOpenSheet('limitingMagnitude')}
          />
          <LiveSubmitButton log={log} counter={counter} />
        </View>
      </Screen>
      {openSheet === 'shower' && (
        <ShowerSheet
          showerCode={counter.showerCode}
          timeMs={log?.startedAtMs ?? clock.getTimeMs()}
          onChange={(showerCode) => counter.updateSettings({ showerCode })}
          onClose={() => setOpenSheet(null)}
        />
      )}
      {openSheet === 'limitingMagnitude' && (
        <LimitingMagnitudeSheet
          value={counter.limitingMagnitude}
          onChange={(limitingMagnitude) => counter.updateSettings({ limitingMagnitude })}
          onClose={() => setOpenSheet(null)}
        />
      )}
    </View>
  );
}

function SessionButtons({
  counter,
  canUndo,
}: {
  counter: Counter;
  canUndo: boolean;
}): ReactElement {
  const { t } = useTranslation();
  if (counter.status === 'idle') {
    return (
      <Button
        icon="play"
        label={t('meteors.counter.start')}
        onPress={counter.startSession}
        testID="meteor-start"
      />
    );
  }
  const isPaused = counter.status === 'paused';
  return (
    <View style={styles.buttons}>
      <Button
        variant="secondary"
        icon="arrow-undo-outline"
        label={t('meteors.counter.undo')}
        isDisabled={!canUndo}
        onPress={counter.undoLatestMeteor}
        style={styles.button}
        testID="meteor-undo"
      />
      <Button
        variant={isPaused ? 'primary' : 'secondary'}
        icon={isPaused ? 'play' : 'pause-outline'}
        label={t(isPaused ? 'meteors.counter.resume' : 'meteors.counter.pause')}
        onPress={counter.togglePause}
        style={styles.button}
        testID={isPaused ? 'meteor-resume' : 'meteor-pause'}
      />
      <Button
        variant="secondary"
        icon="stop-outline"
        label={t('meteors.counter.stop')}
        onPress={() => void counter.stopSession('MeteorSession')}
        style={styles.button}
        testID="meteor-stop"
      />
    </View>
  );
}

function LiveSubmitButton({
  log,
  counter,
}: {
  log: MeteorLog | null;
  counter: Counter;
}): ReactElement {
  const nowMs = useCurrentTime(CLOCK_STEP_MS);
  return (
    <SubmitButton
      watchedMs={log ? computeLiveWatchedMs(log, nowMs) : 0}
      limitingMagnitude={counter.limitingMagnitude}
      isCounting={log !== null}
      onPress={() => void counter.stopSession('MeteorReport')}
    />
  );
}

const styles = StyleSheet.create({
  fill: { flex: 1 },
  column: { flex: 1, gap: spacing.sm, paddingHorizontal: spacing.screen },
  buttons: { flexDirection: 'row', gap: spacing.sm },
  button: { flexGrow: 1, flexShrink: 1, paddingHorizontal: spacing.sm },
});

import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/ConfirmationHost';
import { useServices } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import {
  pauseSession,
  recordMeteor,
  resumeSession,
  startSession,
  stopSession,
} from '../../storage/meteorRecording';
import {
  deleteMeteor,
  type MeteorLog,
  updateMeteor,
  updateSession,
} from '../../storage/meteorRepository';

import { isPaused } from './sessionTime';
import { listActiveShowers } from './showers';
import { useActivityTracking } from './useActivityTracking';
import { useLogWriter } from './useMeteorLog';

type CounterSettings = Pick<MeteorLog, 'showerCode' | 'limitingMagnitude'>;

type CounterStatus = 'idle' | 'running' | 'paused';

export interface Counter extends CounterSettings {
  status: CounterStatus;
  updateSettings(changes: Partial<CounterSettings>): void;
  startSession(): void;
  togglePause(): void;
  /** Asks first, then replaces the counter with `nextRoute`. */
  stopSession(nextRoute: 'MeteorSession' | 'MeteorReport'): Promise<void>;
  countMeteor(isSporadic: boolean): void;
  setLatestMagnitude(magnitude: number | null): void;
  undoLatestMeteor(): void;
}

function getStatus(log: MeteorLog | null): CounterStatus {
  if (!log) return 'idle';
  return isPaused(log) ? 'paused' : 'running';
}

/** The counter's actions on the open session `log`. Each one is written to storage at once. */
export function useCounter(log: MeteorLog | null): Counter {
  const { t } = useTranslation();
  const { clock, haptics, system } = useServices();
  const navigation = useNavigation();
  const site = useSite();
  const writeLog = useLogWriter();
  const [draft, setDraft] = useState<CounterSettings>(() => ({
    showerCode: listActiveShowers(clock.getTimeMs())[0]?.code ?? null,
    limitingMagnitude: null,
  }));
  useActivityTracking(log);

  const status = getStatus(log);
  const latestMeteor = log?.meteors.at(-1);
  const { showerCode, limitingMagnitude } = log ?? draft;

  return {
    status,
    showerCode,
    limitingMagnitude,

    updateSettings(changes) {
      if (log) writeLog((storage) => updateSession(storage, log.id, changes));
      else setDraft({ ...draft, ...changes });
    },

    startSession() {
      const startedAtMs = clock.getTimeMs();
      haptics.play('success');
      writeLog((storage) =>
        startSession(storage, {
          ...site,
          ...draft,
          id: system.createUuid(),
          startedAtMs,
          lastActiveAtMs: startedAtMs,
        }),
      );
    },

    togglePause() {
      if (!log) return;
      const toggle = status === 'paused' ? resumeSession : pauseSession;
      haptics.play('selection');
      writeLog((storage) => toggle(storage, { sessionId: log.id, timeMs: clock.getTimeMs() }));
    },

    async stopSession(nextRoute) {
      if (!log) return;
      const isConfirmed = await requestConfirmation({
        title: t('meteors.stop.title'),
        message: t('meteors.stop.message'),
        confirmLabel: t('meteors.stop.confirm'),
        cancelLabel: t('meteors.stop.cancel'),
      });
      if (!isConfirmed) return;
      writeLog(async (storage) => {
        await stopSession(storage, { sessionId: log.id, timeMs: clock.getTimeMs() });
        navigation.dispatch(StackActions.replace(nextRoute, { sessionId: log.id }));
      });
    },

    countMeteor(isSporadic) {
      if (!log || status === 'paused') {
        haptics.play('warning');
        return;
      }
      haptics.play(isSporadic ? 'light' : 'heavy');
      writeLog((storage) =>
        recordMeteor(storage, {
          id: system.createUuid(),
          sessionId: log.id,
          timeMs: clock.getTimeMs(),
          isSporadic,
        }),
      );
    },

    setLatestMagnitude(magnitude) {
      if (!latestMeteor) return;
      haptics.play('selection');
      writeLog((storage) => updateMeteor(storage, latestMeteor, { magnitude }));
    },

    undoLatestMeteor() {
      if (!latestMeteor) return;
      haptics.play('selection');
      writeLog((storage) => deleteMeteor(storage, latestMeteor));
    },
  };
}

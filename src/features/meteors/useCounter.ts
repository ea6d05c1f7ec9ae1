import { StackActions, useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { useTranslation } from 'react-i18next';

import { requestConfirmation } from '../../components/ConfirmationHost';
import { useServices } from '../../state/servicesContext';
import { useSite } from '../../state/siteStore';
import {
  addMeteor,
  deleteMeteor,
  endBreak,
  type MeteorLog,
  startBreak,
  startSession,
  stopSession,
  updateMeteor,
  updateSession,
} from '../../storage/meteorRepository';

import { isPaused } from './sessionTime';
import { listActiveShowers } from './showers';
import { useActivityTracking } from './useActivityTracking';
import { useLogWriter } from './useMeteorLog';

type CounterSettings = Pick<MeteorLog, 'showerCode' | 'limitingMagnitude'>;

export type CounterStatus = 'idle' | 'running' | 'paused';

export interface Counter extends CounterSettings {
  status: CounterStatus;
  updateSettings(changes: Partial<CounterSettings>): void;
  start(): void;
  togglePause(): void;
  /** Asks first, then replaces the counter with `nextRoute`. */
  stop(nextRoute: 'MeteorSession' | 'MeteorReport'): Promise<void>;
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

    start() {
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
      const timeMs = clock.getTimeMs();
      haptics.play('selection');
      writeLog((storage) =>
        status === 'paused'
          ? endBreak(storage, log.id, timeMs)
          : startBreak(storage, {
              id: system.createUuid(),
              sessionId: log.id,
              startedAtMs: timeMs,
            }),
      );
    },

    async stop(nextRoute) {
      if (!log) return;
      const timeMs = clock.getTimeMs();
      const isConfirmed = await requestConfirmation({
        title: t('meteors.stop.title'),
        message: t('meteors.stop.message'),
        confirmLabel: t('meteors.stop.confirm'),
        cancelLabel: t('meteors.stop.cancel'),
      });
      if (!isConfirmed) return;
      writeLog(async (storage) => {
        await stopSession(storage, log.id, timeMs);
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
        addMeteor(storage, {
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

import { useEffect, useEffectEvent } from 'react';

import pingSound from '../../../assets/sounds/ping.wav';
import { useServices } from '../../state/servicesContext';
import { useSettings } from '../../state/settingsStore';

import { computePingIntervalMs } from './guidance';

/** With sky sounds on, pings faster as `angleDeg` shrinks. Null silences it. */
export function useGuidePings(angleDeg: number | null): void {
  const { audio } = useServices();
  const isPinging = useSettings((settings) => settings.sounds) && angleDeg !== null;
  const getIntervalMs = useEffectEvent(() => computePingIntervalMs(angleDeg ?? Infinity));

  useEffect(() => {
    if (!isPinging) return undefined;
    const ping = audio.loadEffect(pingSound);
    let timer = setTimeout(function playAndSchedule() {
      ping.play();
      timer = setTimeout(playAndSchedule, getIntervalMs());
    }, getIntervalMs());
    return () => {
      clearTimeout(timer);
      ping.release();
    };
  }, [audio, isPinging]);
}

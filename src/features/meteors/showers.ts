import { partition, sortBy } from 'es-toolkit';

import { computeZhr, findNextShowerPeakMs } from '../../astronomy/meteors';
import { METEOR_SHOWERS } from '../../catalog/showers';
import type { MeteorShower } from '../../catalog/skyObject';
import type { MeteorLog } from '../../storage/meteorRepository';
import type { Meteor } from '../../storage/schema/meteors';
import type { Language } from '../../text/language';

export function findShower(code: string | null): MeteorShower | undefined {
  return METEOR_SHOWERS.find((shower) => shower.code === code);
}

/** The showers that are active at `timeMs`, strongest first. */
export function listActiveShowers(timeMs: number): MeteorShower[] {
  return METEOR_SHOWERS.map((shower) => ({ shower, zhr: computeZhr(shower, timeMs) }))
    .filter(({ zhr }) => zhr > 0)
    .sort((first, second) => second.zhr - first.zhr)
    .map(({ shower }) => shower);
}

/** The other showers, in the order of their next peaks. */
export function listInactiveShowers(timeMs: number): { shower: MeteorShower; peakMs: number }[] {
  const showers = METEOR_SHOWERS.filter((shower) => computeZhr(shower, timeMs) === 0);
  return sortBy(
    showers.map((shower) => ({ shower, peakMs: findNextShowerPeakMs(shower, timeMs) })),
    ['peakMs'],
  );
}

/** The name of one meteor of `shower`: "Perseid". */
export function getMemberName(shower: MeteorShower, language: Language): string {
  return language === 'tr'
    ? shower.name.tr.replace(/ler(i?)$/, '$1')
    : shower.name.en.replace(/s$/, '');
}

/** In a session without a shower, every meteor is sporadic. */
export function groupMeteors({ meteors, showerCode }: Pick<MeteorLog, 'meteors' | 'showerCode'>): {
  showerMeteors: Meteor[];
  sporadicMeteors: Meteor[];
} {
  const [showerMeteors, sporadicMeteors] = partition(
    meteors,
    ({ isSporadic }) => showerCode !== null && !isSporadic,
  );
  return { showerMeteors, sporadicMeteors };
}

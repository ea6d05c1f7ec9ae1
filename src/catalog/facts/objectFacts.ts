import type { Source } from '../figure';
import type { SkyObject } from '../skyObject';

import { CONSTELLATION_FACTS } from './constellationFacts';
import { DEEP_SKY_FACTS } from './deepSkyFacts';
import { deriveFacts } from './derivedFacts';
import type { Fact, FactTable } from './fact';
import {
  AAVSO,
  EVENT_HORIZON_TELESCOPE,
  FAA_LIGHTS,
  KALER_STARS,
  NASA_MISSIONS,
  NASA_SOLAR_SYSTEM,
  RIDPATH_STAR_TALES,
  SEDS_MESSIER,
} from './factSources';
import { GALILEAN_MOON_FACTS } from './galileanMoonFacts';
import { BLACK_HOLE_FACTS, MISSION_FACTS, VARIABLE_STAR_FACTS } from './invisibleFacts';
import { SOLAR_SYSTEM_FACTS } from './solarSystemFacts';
import { STAR_FACTS } from './starFacts';

/** A satellite or aircraft, which comes from live data instead of the catalogue. */
type LiveObject = { id: string; kind: 'satellite' } | { id: string; kind: 'aircraft' };

const WRITTEN_FACTS: readonly (readonly [FactTable, Source])[] = [
  [SOLAR_SYSTEM_FACTS, NASA_SOLAR_SYSTEM],
  [GALILEAN_MOON_FACTS, NASA_SOLAR_SYSTEM],
  [STAR_FACTS, KALER_STARS],
  [VARIABLE_STAR_FACTS, AAVSO],
  [CONSTELLATION_FACTS, RIDPATH_STAR_TALES],
  [DEEP_SKY_FACTS, SEDS_MESSIER],
  [MISSION_FACTS, NASA_MISSIONS],
  [BLACK_HOLE_FACTS, EVENT_HORIZON_TELESCOPE],
];

const LIVE_OBJECT_FACTS: Record<LiveObject['kind'], Fact> = {
  satellite: {
    id: 'satellite.sunlight',
    text: {
      en: 'A satellite shines by reflected sunlight, and fades when it enters Earth’s shadow.',
      tr: 'Uydular yansıttıkları güneş ışığıyla parlar ve Dünya’nın gölgesine girince söner.',
    },
    source: NASA_MISSIONS,
  },
  aircraft: {
    id: 'aircraft.lights',
    text: {
      en: 'At night a plane shows a red light on its left wing and a green one on its right.',
      tr: 'Bir uçak geceleri sol kanadında kırmızı, sağ kanadında yeşil ışık yakar.',
    },
    source: FAA_LIGHTS,
  },
};

/** At least one fact about `object` as seen at `timeMs`; written facts come before derived ones. */
export function getObjectFacts(object: SkyObject | LiveObject, timeMs: number): [Fact, ...Fact[]] {
  const writtenFacts = WRITTEN_FACTS.flatMap(([table, source]) =>
    Object.entries(table[object.id] ?? {}).map(([topic, [en, tr]]) => ({
      id: `${object.id}.${topic}`,
      text: { en, tr },
      source,
    })),
  );
  const isLive = object.kind === 'satellite' || object.kind === 'aircraft';
  const [firstFact, ...otherFacts] = [
    ...writtenFacts,
    ...(isLive ? [LIVE_OBJECT_FACTS[object.kind]] : deriveFacts(object, timeMs)),
  ];
  if (!firstFact) throw new Error(`Object "${object.id}" has no fact.`);
  return [firstFact, ...otherFacts];
}

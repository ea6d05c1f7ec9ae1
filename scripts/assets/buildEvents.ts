// Writes assets/catalog/events.json: the events that are the same for every observer.
import { writeFileSync } from 'node:fs';

import { SearchGlobalSolarEclipse, SearchLunarEclipse } from 'astronomy-engine';

import { MAJOR_SHOWERS } from '../../src/astronomy/events/showerPeaks';
import { findNextShowerPeakMs } from '../../src/astronomy/meteors';
import type { GlobalEclipse, GlobalShowerPeak } from '../../src/catalog/globalEvents';

import { computeCentralPath } from './events/centralPath';
import { findPlanetEvents } from './events/planetEvents';
import { collectSeries } from './events/series';
import { resolveOutputFile } from './sourcePackages';

const INTERVAL = { startMs: Date.UTC(2026, 0, 1), endMs: Date.UTC(2031, 0, 1) };

const solarEclipses = collectSeries<GlobalEclipse>(INTERVAL, (start) => {
  const { peak, kind } = SearchGlobalSolarEclipse(start);
  return { kind: 'solarEclipse', timeMs: peak.date.getTime(), eclipseKind: kind };
});

const lunarEclipses = collectSeries<GlobalEclipse>(INTERVAL, (start) => {
  const { peak, kind } = SearchLunarEclipse(start);
  return { kind: 'lunarEclipse', timeMs: peak.date.getTime(), eclipseKind: kind };
});

const showerPeaks = MAJOR_SHOWERS.flatMap((shower) =>
  collectSeries<GlobalShowerPeak>(INTERVAL, (start) => ({
    kind: 'shower',
    timeMs: findNextShowerPeakMs(shower, start.date.getTime()),
    showerId: shower.id,
  })),
);

const events = [...solarEclipses, ...lunarEclipses, ...showerPeaks, ...findPlanetEvents(INTERVAL)];

writeFileSync(
  resolveOutputFile('catalog/events.json'),
  JSON.stringify({
    events: events.sort((first, second) => first.timeMs - second.timeMs),
    centralPaths: solarEclipses
      .filter(({ eclipseKind }) => eclipseKind !== 'partial')
      .map(({ timeMs }) => computeCentralPath(timeMs)),
  }),
);

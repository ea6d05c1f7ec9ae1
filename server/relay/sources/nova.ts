import type { AxiosInstance } from 'axios';

import type { Nova } from '../../../src/api/liveSchemas';
import { DAY_MS, HOUR_MS, MINUTE_MS, UNIX_EPOCH_JULIAN_DATE } from '../../../src/astronomy/units';
import { type UpstreamClients, UpstreamError } from '../upstreamClient';
import { readSuccessBody } from '../upstreamHttp';

const DELIMITER = '@@@';
const RECENT_WINDOW_MS = DAY_MS;
const FULL_WINDOW_MS = 3 * DAY_MS;
const ERUPTION_MAGNITUDE = 6;
/** Single mistaken reports of an eruption do occur. */
const MIN_CONFIRMING_OBSERVERS = 3;

interface Observation {
  observerCode: string;
  timeMs: number;
  magnitude: number;
}

function convertToJulianDate(timeMs: number): number {
  return timeMs / DAY_MS + UNIX_EPOCH_JULIAN_DATE;
}

/** Keeps visual and V magnitudes that are neither upper limits nor flagged as discrepant. */
function parseObservations(body: string): Observation[] {
  if (!body.startsWith(`JD${DELIMITER}`)) throw new UpstreamError('reply is not a table');
  const [columns = [], ...rows] = body.split(/\r?\n/).map((line) => line.split(DELIMITER));

  return rows.flatMap((fields) => {
    const getField = (name: string) => fields[columns.indexOf(name)] ?? '';
    const observation = {
      observerCode: getField('by'),
      timeMs: (parseFloat(getField('JD')) - UNIX_EPOCH_JULIAN_DATE) * DAY_MS,
      magnitude: parseFloat(getField('mag')),
    };
    const isUsable =
      Number.isFinite(observation.timeMs + observation.magnitude) &&
      ['V', 'Vis.'].includes(getField('band')) &&
      getField('fainterThan') === '0' &&
      getField('mtype') === 'STD' &&
      !['T', 'D'].includes(getField('val'));
    return isUsable ? [observation] : [];
  });
}

/** Reduces the reports to derived values, so that nothing about an observer is stored or relayed. */
function summarizeObservations(observations: Observation[], nowMs: number): Nova {
  const recent = observations.filter(({ timeMs }) => nowMs - timeMs <= RECENT_WINDOW_MS);
  const oldestFirst = (recent.length > 0 ? recent : observations).toSorted(
    (first, second) => first.timeMs - second.timeMs,
  );
  const latestByObserver = new Map(oldestFirst.map((row) => [row.observerCode, row.magnitude]));
  const magnitudes = [...latestByObserver.values()].sort((first, second) => first - second);
  const observerCount = magnitudes.length;
  if (observerCount === 0) return { state: 'unknown', magnitude: null, observerCount };

  const middle = (observerCount - 1) / 2;
  const brightCount = magnitudes.filter((magnitude) => magnitude <= ERUPTION_MAGNITUDE).length;
  return {
    state: brightCount >= MIN_CONFIRMING_OBSERVERS ? 'erupting' : 'quiet',
    magnitude: (magnitudes[Math.floor(middle)]! + magnitudes[Math.ceil(middle)]!) / 2,
    observerCount,
  };
}

/** T Coronae Borealis from the AAVSO. With `stateOverride` the source is not asked. */
export function createNovaClient(
  http: AxiosInstance,
  stateOverride?: Nova['state'],
): UpstreamClients['nova'] {
  return {
    policy: {
      service: 'nova',
      ttlMs: HOUR_MS,
      timeoutMs: 45_000,
      spacingMs: 1000,
      queueLimit: 1,
      retryDelayMs: 15 * MINUTE_MS,
    },
    async fetchSnapshot({ nowMs, signal }) {
      if (stateOverride) {
        const data = { state: stateOverride, magnitude: null, observerCount: 0 };
        return { observedAtMs: nowMs, credit: 'Starthread', data };
      }
      const response = await http.get<string>('/index.php', {
        params: {
          view: 'api.delim',
          ident: 'T CrB',
          fromjd: convertToJulianDate(nowMs - FULL_WINDOW_MS).toFixed(4),
          tojd: convertToJulianDate(nowMs).toFixed(4),
          delimiter: DELIMITER,
        },
        signal,
      });
      return {
        observedAtMs: nowMs,
        credit: 'AAVSO International Database and its observers',
        data: summarizeObservations(parseObservations(readSuccessBody(response, nowMs)), nowMs),
      };
    },
  };
}

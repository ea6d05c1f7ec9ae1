import { skyPayloadSchema } from '../../api/sharingSchemas';
import type { Site } from '../../astronomy/observer';
import { MAXIMUM_YEAR, MINIMUM_YEAR } from '../../astronomy/supportedYears';
import {
  getLocalParts,
  type LocalDateTime,
  type Occurrence,
  type ResolvedLocalTime,
  resolveLocalTime,
} from '../../astronomy/timeZones';
import { getSiteTown, type Town } from '../../catalog/towns';
import type { Occasion, SavedNight } from '../../storage/schema/savedNights';

const UNKNOWN_TIME = { hour: 22, minute: 0 };

/** The Night Editor's fields. */
export interface NightDraft {
  title: string;
  occasion: Occasion;
  localTime: LocalDateTime;
  isTimeKnown: boolean;
  occurrence: Occurrence | null;
  town: Town;
}

export interface NightValidation {
  titleProblem: 'missing' | 'invalid' | null;
  dateProblem: 'tooEarly' | 'tooLate' | 'ambiguous' | null;
  /** Null when the year is out of range. */
  resolvedTime: ResolvedLocalTime | null;
  /** Null unless the date is valid. */
  timeMs: number | null;
}

/** The local date and time to the minute, as the date wheel shows it. */
export function getWallClock(timeMs: number, timeZone: string): LocalDateTime {
  const { year, month, day, hour, minute } = getLocalParts(timeMs, timeZone);
  return { year, month, day, hour, minute };
}

export function createBlankDraft(site: Site, nowMs: number): NightDraft {
  const town = getSiteTown(site);
  const localTime = { ...getWallClock(nowMs, town.timeZone), ...UNKNOWN_TIME };
  return { title: '', occasion: 'birth', localTime, isTimeKnown: true, occurrence: null, town };
}

export function createDraftFromNight(night: SavedNight): NightDraft {
  const { title, occasion, isTimeKnown, timeMs, timeZone } = night;
  const localTime = getWallClock(timeMs, timeZone);
  const occurrence = resolveLocalTime(localTime, timeZone).timeMs === timeMs ? 'first' : 'second';
  const town = { ...getSiteTown(night), timeZone };
  return { title, occasion, localTime, isTimeKnown, occurrence, town };
}

/** A title follows the rule of a shared sky's, because a night's poster can be sent under it. */
export function findTitleProblem(title: string): NightValidation['titleProblem'] {
  if (title.trim() === '') return 'missing';
  return skyPayloadSchema.shape.title.safeParse(title).success ? null : 'invalid';
}

export function validateDraft(draft: NightDraft): NightValidation {
  const { localTime, isTimeKnown, occurrence, town } = draft;
  const titleProblem = findTitleProblem(draft.title);
  if (localTime.year < MINIMUM_YEAR || localTime.year > MAXIMUM_YEAR) {
    const dateProblem = localTime.year < MINIMUM_YEAR ? 'tooEarly' : 'tooLate';
    return { titleProblem, dateProblem, resolvedTime: null, timeMs: null };
  }

  const resolvedTime = resolveLocalTime(
    isTimeKnown ? localTime : { ...localTime, ...UNKNOWN_TIME },
    town.timeZone,
  );
  if (resolvedTime.kind !== 'overlap' || !isTimeKnown) {
    return { titleProblem, dateProblem: null, resolvedTime, timeMs: resolvedTime.timeMs };
  }
  if (occurrence === null)
    return { titleProblem, dateProblem: 'ambiguous', resolvedTime, timeMs: null };
  const timeMs = occurrence === 'first' ? resolvedTime.timeMs : resolvedTime.alternativeTimeMs;
  return { titleProblem, dateProblem: null, resolvedTime, timeMs };
}

/** Returns null if `draft` is invalid. */
export function toSavedNight(
  draft: NightDraft,
  identity: Pick<SavedNight, 'id' | 'createdAtMs'>,
): SavedNight | null {
  const { titleProblem, timeMs } = validateDraft(draft);
  if (titleProblem !== null || timeMs === null) return null;
  const { title, occasion, isTimeKnown, town } = draft;
  return {
    id: identity.id,
    title: title.trim(),
    occasion,
    timeMs,
    isTimeKnown,
    latitudeDeg: town.latitudeDeg,
    longitudeDeg: town.longitudeDeg,
    elevationM: town.elevationM,
    townId: town.id,
    townName: town.name,
    timeZone: town.timeZone,
    createdAtMs: identity.createdAtMs,
  };
}

import type { SQLiteTable } from 'drizzle-orm/sqlite-core';

import { alertRules } from './schema/alertRules';
import { andromedaMessages } from './schema/andromedaMessages';
import { firedAlerts } from './schema/firedAlerts';
import { liveCache } from './schema/liveCache';
import { meteorBreaks } from './schema/meteorBreaks';
import { meteorSessions } from './schema/meteorSessions';
import { meteors } from './schema/meteors';
import { pendingWithdrawals } from './schema/pendingWithdrawals';
import { people } from './schema/people';
import { posters } from './schema/posters';
import { savedNights } from './schema/savedNights';
import { settings } from './schema/settings';
import { sharedMoments } from './schema/sharedMoments';
import { sharedSkies } from './schema/sharedSkies';
import { sightedObjects, sightingNights } from './schema/sightingSummaries';
import { sightings } from './schema/sightings';

/** The tables of the user's own records, which a backup holds. A table follows those it references. */
export const RECORD_TABLES: readonly SQLiteTable[] = [
  settings,
  savedNights,
  posters,
  people,
  sharedSkies,
  sharedMoments,
  meteorSessions,
  meteorBreaks,
  meteors,
  andromedaMessages,
  sightings,
  alertRules,
];

export const ALL_TABLES: readonly SQLiteTable[] = [
  ...RECORD_TABLES,
  sightingNights,
  sightedObjects,
  firedAlerts,
  liveCache,
  pendingWithdrawals,
];

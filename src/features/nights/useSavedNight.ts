import { useCallback } from 'react';

import { type StoredQuery, useStoredQuery } from '../../state/useStoredQuery';
import { findNight } from '../../storage/savedNightRepository';
import { type SavedNight, savedNights } from '../../storage/schema/savedNights';
import type { Storage } from '../../storage/storage';

export const NIGHT_TABLES = [savedNights];

export function useSavedNight(nightId: string): StoredQuery<SavedNight | null> {
  return useStoredQuery(
    NIGHT_TABLES,
    useCallback((storage: Storage) => findNight(storage, nightId), [nightId]),
  );
}

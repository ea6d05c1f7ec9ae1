import { useCallback } from 'react';

import { MOMENT_DURATION_MS } from '../../astronomy/momentCountdown';
import { useServices } from '../../state/servicesContext';
import { type StoredQuery, useStoredQuery } from '../../state/useStoredQuery';
import { people } from '../../storage/schema/people';
import { sharedMoments } from '../../storage/schema/sharedMoments';
import {
  findMoment,
  listMomentsStartingAfter,
  listMomentsWithPerson,
  type SharedMomentWithPerson,
} from '../../storage/sharedMomentRepository';
import type { Storage } from '../../storage/storage';

const TABLES = [sharedMoments, people];

export function useMoment(momentId: string): StoredQuery<SharedMomentWithPerson | null> {
  return useStoredQuery(
    TABLES,
    useCallback((storage: Storage) => findMoment(storage, momentId), [momentId]),
  );
}

export function useMomentsWithPerson(personId: string): StoredQuery<SharedMomentWithPerson[]> {
  return useStoredQuery(
    TABLES,
    useCallback((storage: Storage) => listMomentsWithPerson(storage, personId), [personId]),
  );
}

/** The moments that had not ended when they were read, earliest first. */
export function useUpcomingMoments(): StoredQuery<SharedMomentWithPerson[]> {
  const { clock } = useServices();
  return useStoredQuery(
    TABLES,
    useCallback(
      (storage: Storage) =>
        listMomentsStartingAfter(storage, clock.getTimeMs() - MOMENT_DURATION_MS),
      [clock],
    ),
  );
}

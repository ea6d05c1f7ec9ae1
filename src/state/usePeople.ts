import { useCallback } from 'react';

import { findPerson, listPeople } from '../storage/personRepository';
import { people, type Person } from '../storage/schema/people';
import type { Storage } from '../storage/storage';

import { type StoredQuery, useStoredQuery } from './useStoredQuery';

const TABLES = [people];

export function usePeople(): StoredQuery<Person[]> {
  return useStoredQuery(TABLES, listPeople);
}

export function usePerson(personId: string): StoredQuery<Person | null> {
  return useStoredQuery(
    TABLES,
    useCallback((storage: Storage) => findPerson(storage, personId), [personId]),
  );
}

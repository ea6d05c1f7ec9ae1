import type { Table } from 'drizzle-orm';
import { useEffect, useState } from 'react';

import type { Storage } from '../storage/storage';

import { useStorage } from './servicesContext';

export type StoredQuery<Data> =
  | { status: 'loading'; data?: undefined }
  | { status: 'ready'; data: Data }
  | { status: 'failed'; data?: undefined; retry: () => void };

/**
 * Runs `read`, and again after each write to one of `tables`. Both arguments must keep their
 * identity between renders: define them at module level, or `read` with `useCallback`.
 */
export function useStoredQuery<Data>(
  tables: readonly Table[],
  read: (storage: Storage) => Promise<Data>,
): StoredQuery<Data> {
  const storage = useStorage();
  const [query, setQuery] = useState<StoredQuery<Data>>({ status: 'loading' });

  useEffect(() => {
    let isCurrent = true;
    function refreshQuery(): void {
      read(storage).then(
        (data) => isCurrent && setQuery({ status: 'ready', data }),
        () => isCurrent && setQuery({ status: 'failed', retry: refreshQuery }),
      );
    }
    refreshQuery();
    const unsubscribe = storage.subscribe(tables, refreshQuery);
    return () => {
      isCurrent = false;
      unsubscribe();
    };
  }, [storage, tables, read]);

  return query;
}

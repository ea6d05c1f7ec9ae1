import { useCallback } from 'react';
import { useTranslation } from 'react-i18next';

import { showToast } from '../../components/ToastHost';
import { useServices, useStorage } from '../../state/servicesContext';
import { type StoredQuery, useStoredQuery } from '../../state/useStoredQuery';
import { findMeteorLog, METEOR_TABLES, type MeteorLog } from '../../storage/meteorRepository';
import type { Storage } from '../../storage/storage';

export function useMeteorLog(sessionId: string): StoredQuery<MeteorLog | null> {
  return useStoredQuery(
    METEOR_TABLES,
    useCallback((storage: Storage) => findMeteorLog(storage, sessionId), [sessionId]),
  );
}

/** Returns a function that runs a write. A failure is shown, and felt by someone looking up. */
export function useLogWriter(): (write: (storage: Storage) => Promise<void>) => void {
  const { t } = useTranslation();
  const { haptics } = useServices();
  const storage = useStorage();
  return (write) => {
    write(storage).catch(() => {
      haptics.play('warning');
      showToast('error', t('common.saveFailed'));
    });
  };
}

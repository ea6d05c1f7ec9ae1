import { useEffect } from 'react';
import { create } from 'zustand';

import { getLocalParts } from '../../astronomy/timeZones';
import { getFileUri } from '../../services/files';
import { useServices, useStorage } from '../../state/servicesContext';
import { loadSettings } from '../../state/settingsStore';
import { useSite } from '../../state/siteStore';
import { type BackupRejection, InvalidBackupError } from '../../storage/backup/backupFormat';
import { restoreBackup, type RestoreSummary } from '../../storage/backup/restoreBackup';
import { writeBackup } from '../../storage/backup/writeBackup';
import { padTwoDigits } from '../../text/formatDateTime';

const EXPORT_DIRECTORY = 'backup';

export type BackupState =
  | { status: 'idle' | 'exporting' | 'restoring' }
  | { status: 'restored'; summary: RestoreSummary }
  | { status: 'failed'; reason: BackupRejection | 'exportFailed' | 'restoreFailed' };

interface BackupActions {
  state: BackupState;
  exportBackup: () => Promise<void>;
  importBackup: () => Promise<void>;
}

const IDLE: BackupState = { status: 'idle' };

/** Outlives the screen, so that reopening it during an operation cannot start a second one. */
const useBackupState = create<BackupState>(() => IDLE);

function setBackupState(state: BackupState): void {
  useBackupState.setState(state, true);
}

function clearOutcome(): void {
  const { status } = useBackupState.getState();
  if (status === 'restored' || status === 'failed') setBackupState(IDLE);
}

/** An operation that ends while the screen is closed shows its outcome at the next visit. */
export function useBackupActions(): BackupActions {
  const { clock, files, filePicker, shareSheet } = useServices();
  const storage = useStorage();
  const { timeZone } = useSite();
  const state = useBackupState();
  useEffect(() => clearOutcome, []);

  async function exportBackup(): Promise<void> {
    setBackupState({ status: 'exporting' });
    try {
      const { year, month, day } = getLocalParts(clock.getTimeMs(), timeZone);
      const path = `${EXPORT_DIRECTORY}/starthread-backup-${year}-${padTwoDigits(month)}-${padTwoDigits(day)}.txt`;
      // The previous export is removed only now: the receiving app may read it after the sheet closes.
      await files.cache.deleteDirectory(EXPORT_DIRECTORY);
      await writeBackup(storage, files, path);
      await shareSheet.shareFile(await getFileUri(files.cache, path), 'text/plain');
      setBackupState(IDLE);
    } catch {
      setBackupState({ status: 'failed', reason: 'exportFailed' });
    }
  }

  async function importBackup(): Promise<void> {
    setBackupState({ status: 'restoring' });
    try {
      const uri = await filePicker.pickFile();
      if (uri === null) return setBackupState(IDLE);
      const summary = await restoreBackup(storage, files, uri);
      await loadSettings(storage);
      setBackupState({ status: 'restored', summary });
    } catch (error) {
      setBackupState({
        status: 'failed',
        reason: error instanceof InvalidBackupError ? error.reason : 'restoreFailed',
      });
    }
  }

  return { state, exportBackup, importBackup };
}

import { useState } from 'react';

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

export function useBackupActions(): BackupActions {
  const { clock, files, filePicker, shareSheet } = useServices();
  const storage = useStorage();
  const { timeZone } = useSite();
  const [state, setState] = useState<BackupState>({ status: 'idle' });

  async function exportBackup(): Promise<void> {
    setState({ status: 'exporting' });
    try {
      const { year, month, day } = getLocalParts(clock.getTimeMs(), timeZone);
      const path = `${EXPORT_DIRECTORY}/starthread-backup-${year}-${padTwoDigits(month)}-${padTwoDigits(day)}.txt`;
      // The previous export is removed only now: the receiving app may read it after the sheet closes.
      await files.cache.deleteDirectory(EXPORT_DIRECTORY);
      await writeBackup(storage, files, path);
      await shareSheet.shareFile(await getFileUri(files.cache, path), 'text/plain');
      setState({ status: 'idle' });
    } catch {
      setState({ status: 'failed', reason: 'exportFailed' });
    }
  }

  async function importBackup(): Promise<void> {
    try {
      const uri = await filePicker.pickFile();
      if (uri === null) return;
      setState({ status: 'restoring' });
      const summary = await restoreBackup(storage, files, uri);
      await loadSettings(storage);
      setState({ status: 'restored', summary });
    } catch (error) {
      setState({
        status: 'failed',
        reason: error instanceof InvalidBackupError ? error.reason : 'restoreFailed',
      });
    }
  }

  return { state, exportBackup, importBackup };
}

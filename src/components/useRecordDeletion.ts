import { useTranslation } from 'react-i18next';

import { requestConfirmation } from './ConfirmationHost';
import { showToast } from './ToastHost';

interface Deletion {
  title: string;
  message: string;
  deleteRecord: () => Promise<void>;
}

/** Returns a function that asks before deleting a record, and reports a failure in a toast. */
export function useRecordDeletion(): (deletion: Deletion) => void {
  const { t } = useTranslation();

  return ({ title, message, deleteRecord }) => {
    requestConfirmation({ title, message, confirmLabel: t('common.delete'), isDestructive: true })
      .then((isConfirmed) => (isConfirmed ? deleteRecord() : undefined))
      .catch(() => showToast('error', t('you.deleteFailed')));
  };
}

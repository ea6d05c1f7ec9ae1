import type { ReactElement } from 'react';

import { BackupView } from '../features/backup';

export function BackupScreen(): ReactElement {
  return <BackupView />;
}

import type { ReactElement } from 'react';

import { SentSkies } from '../features/sending';

export function SentSkiesScreen(): ReactElement {
  return <SentSkies />;
}

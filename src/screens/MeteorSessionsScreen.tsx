import type { ReactElement } from 'react';

import { SessionList } from '../features/meteors';

export function MeteorSessionsScreen(): ReactElement {
  return <SessionList />;
}

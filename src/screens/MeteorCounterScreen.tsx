import type { ReactElement } from 'react';

import { MeteorCounter } from '../features/meteors';

export function MeteorCounterScreen(): ReactElement {
  return <MeteorCounter />;
}

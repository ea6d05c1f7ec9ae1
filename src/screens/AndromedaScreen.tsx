import type { ReactElement } from 'react';

import { AndromedaView } from '../features/andromeda';

export function AndromedaScreen(): ReactElement {
  return <AndromedaView />;
}

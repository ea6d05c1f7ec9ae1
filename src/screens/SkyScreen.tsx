import type { ReactElement } from 'react';

import { SkyView } from '../features/sky';

export function SkyScreen(): ReactElement {
  return <SkyView />;
}

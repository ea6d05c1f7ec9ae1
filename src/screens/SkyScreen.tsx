import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function SkyScreen(): ReactElement {
  return <Screen title="Sky">{null}</Screen>;
}

import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function SunScreen(): ReactElement {
  return <Screen title="Sun">{null}</Screen>;
}

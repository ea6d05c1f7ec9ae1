import type { ReactElement } from 'react';

import { YearInLightView } from '../features/year-in-light';

export function YearInLightScreen(): ReactElement {
  return <YearInLightView />;
}

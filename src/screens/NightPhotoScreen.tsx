import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function NightPhotoScreen(): ReactElement {
  return <Screen title="NightPhoto">{null}</Screen>;
}

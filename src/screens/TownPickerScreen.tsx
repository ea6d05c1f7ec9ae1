import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function TownPickerScreen(): ReactElement {
  return <Screen title="TownPicker">{null}</Screen>;
}

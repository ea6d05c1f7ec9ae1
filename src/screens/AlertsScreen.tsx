import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function AlertsScreen(): ReactElement {
  return <Screen title="Alerts">{null}</Screen>;
}

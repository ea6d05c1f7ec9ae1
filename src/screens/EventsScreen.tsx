import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function EventsScreen(): ReactElement {
  return <Screen title="Events">{null}</Screen>;
}

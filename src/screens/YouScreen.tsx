import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function YouScreen(): ReactElement {
  return <Screen title="You">{null}</Screen>;
}

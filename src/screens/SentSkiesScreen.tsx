import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function SentSkiesScreen(): ReactElement {
  return <Screen title="SentSkies">{null}</Screen>;
}

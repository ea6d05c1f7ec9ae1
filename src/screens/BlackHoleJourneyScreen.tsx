import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function BlackHoleJourneyScreen(): ReactElement {
  return <Screen title="BlackHoleJourney">{null}</Screen>;
}

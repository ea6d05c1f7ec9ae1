import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function GalaxyJourneyScreen(): ReactElement {
  return <Screen title="GalaxyJourney">{null}</Screen>;
}

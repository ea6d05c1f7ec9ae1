import type { ReactElement } from 'react';

import { GalaxyJourney } from '../features/journeys';

export function GalaxyJourneyScreen(): ReactElement {
  return <GalaxyJourney />;
}

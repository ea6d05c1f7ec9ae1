import type { ReactElement } from 'react';

import { BlackHoleJourney } from '../features/journeys';

export function BlackHoleJourneyScreen(): ReactElement {
  return <BlackHoleJourney />;
}

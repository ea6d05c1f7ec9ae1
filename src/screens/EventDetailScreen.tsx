import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { getGlobalEvent } from '../catalog/globalEvents';
import { EventDetail } from '../features/events';

export function EventDetailScreen({
  route,
}: StaticScreenProps<{ eventTimeMs: number }>): ReactElement {
  return <EventDetail globalEvent={getGlobalEvent(route.params.eventTimeMs)} />;
}

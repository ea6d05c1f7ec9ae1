import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { EventDetail } from '../features/events';

export function EventDetailScreen({
  route,
}: StaticScreenProps<{ eventTimeMs: number }>): ReactElement {
  return <EventDetail eventTimeMs={route.params.eventTimeMs} />;
}

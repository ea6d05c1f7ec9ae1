import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SightingEditor } from '../features/year-in-light';
import type { Sighting } from '../storage/schema/sightings';

export function SightingEditorScreen({
  route,
}: StaticScreenProps<{ sighting: Sighting }>): ReactElement {
  return <SightingEditor sighting={route.params.sighting} />;
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SavedNightView } from '../features/nights';

export function SavedNightScreen({ route }: StaticScreenProps<{ nightId: string }>): ReactElement {
  return <SavedNightView nightId={route.params.nightId} />;
}

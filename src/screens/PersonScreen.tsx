import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { PersonView } from '../features/people';

export function PersonScreen({
  route: { params },
}: StaticScreenProps<{ personId: string }>): ReactElement {
  return <PersonView personId={params.personId} />;
}

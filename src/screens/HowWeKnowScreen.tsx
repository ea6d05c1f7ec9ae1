import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Figure } from '../catalog/figure';
import { HowWeKnow } from '../features/provenance';

export function HowWeKnowScreen({ route }: StaticScreenProps<{ figure: Figure }>): ReactElement {
  return <HowWeKnow figure={route.params.figure} />;
}

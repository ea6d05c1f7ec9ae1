import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { Figure } from '../catalog/figure';
import { Screen } from '../components/Screen';

export function HowWeKnowScreen(_props: StaticScreenProps<{ figure: Figure }>): ReactElement {
  return <Screen title="HowWeKnow">{null}</Screen>;
}

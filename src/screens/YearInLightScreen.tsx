import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { YearInLightView } from '../features/year-in-light';

export function YearInLightScreen({ route }: StaticScreenProps<{ year: number }>): ReactElement {
  return <YearInLightView initialYear={route.params.year} />;
}

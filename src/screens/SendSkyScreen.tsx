import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function SendSkyScreen(_props: StaticScreenProps<{ posterId: string }>): ReactElement {
  return <Screen title="SendSky">{null}</Screen>;
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SendSky, type SendSkyProps } from '../features/sending';

export function SendSkyScreen({
  route: { params },
}: StaticScreenProps<SendSkyProps>): ReactElement {
  return <SendSky {...params} />;
}

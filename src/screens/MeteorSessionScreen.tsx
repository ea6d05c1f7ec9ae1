import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import { SessionView } from '../features/meteors';

export function MeteorSessionScreen({
  route: { params },
}: StaticScreenProps<{ sessionId: string }>): ReactElement {
  return <SessionView sessionId={params.sessionId} />;
}

import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function MeteorSessionsScreen(): ReactElement {
  return <Screen title="MeteorSessions">{null}</Screen>;
}

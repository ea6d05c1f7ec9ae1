import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function DeepSpaceLinkScreen(): ReactElement {
  return <Screen title="DeepSpaceLink">{null}</Screen>;
}

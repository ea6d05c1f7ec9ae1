import type { ReactElement } from 'react';

import { Screen } from '../components/Screen';

export function GalleryScreen(): ReactElement {
  return <Screen title="Gallery">{null}</Screen>;
}

import type { ReactElement } from 'react';

import { NightPhotoView } from '../features/night-photo';

export function NightPhotoScreen(): ReactElement {
  return <NightPhotoView />;
}

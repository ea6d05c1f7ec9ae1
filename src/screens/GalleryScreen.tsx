import type { ReactElement } from 'react';

import { GalleryGrid } from '../features/gallery';

export function GalleryScreen(): ReactElement {
  return <GalleryGrid />;
}

import type { StaticScreenProps } from '@react-navigation/native';
import type { ReactElement } from 'react';

import type { GalleryImageId } from '../catalog/galleryImages';
import { GalleryViewer } from '../features/gallery';

export function GalleryImageScreen({
  route,
}: StaticScreenProps<{ imageId: GalleryImageId }>): ReactElement {
  return <GalleryViewer initialImageId={route.params.imageId} />;
}

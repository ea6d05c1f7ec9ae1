import type { ReactElement } from 'react';
import type { StyleProp, ViewStyle } from 'react-native';

import { Photo } from '../../components/Photo';

import { OBJECT_PHOTOS } from './objectPhotos';

interface ObjectPhotoProps {
  objectId: string;
  style?: StyleProp<ViewStyle>;
}

/** The photograph of a deep-sky object, cropped to fill `style`, or nothing if none is bundled. */
export function ObjectPhoto({ objectId, style }: ObjectPhotoProps): ReactElement | null {
  const photo = OBJECT_PHOTOS[objectId];
  return photo ? <Photo source={photo} style={style} /> : null;
}

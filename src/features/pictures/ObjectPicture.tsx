import { memo, type ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';

import type { Observer } from '../../astronomy/observer';
import { getSkyObject } from '../../catalog/objects';
import { Photo } from '../../components/Photo';
import { defineStyles, radii } from '../../theme';

import { DiscPicture } from './DiscPicture';
import { AircraftDrawing, SatelliteDrawing, SpacecraftDrawing } from './drawings/CraftDrawings';
import { DeepSkyDrawing } from './drawings/DeepSkyDrawing';
import { FigureDrawing } from './drawings/FigureDrawing';
import { GalileanMoonDrawing } from './drawings/GalileanMoonDrawing';
import { ShowerDrawing } from './drawings/ShowerDrawing';
import { StarDrawing } from './drawings/StarDrawing';
import { OBJECT_PHOTOS } from './objectPhotos';

interface ObjectPictureProps {
  objectId: string;
  /** The side of the square, in points. */
  size: number;
  timeMs: number;
  observer: Observer;
}

/** A picture of any object, on a transparent square. It is decorative: name the object beside it. */
export const ObjectPicture = memo(function ObjectPicture(props: ObjectPictureProps): ReactElement {
  return (
    <View aria-hidden testID="object-picture" style={{ width: props.size, height: props.size }}>
      <PictureContent {...props} />
    </View>
  );
});

function PictureContent({ objectId, size, timeMs, observer }: ObjectPictureProps): ReactElement {
  const styles = useStyles();
  const photo = OBJECT_PHOTOS[objectId];
  if (photo) {
    // Rounding the photograph itself would leave its edge pixels only partly tinted in night vision.
    return (
      <View style={styles.photoFrame}>
        <Photo source={photo} style={StyleSheet.absoluteFill} />
      </View>
    );
  }
  if (objectId.startsWith('satellite-')) return <SatelliteDrawing />;
  if (objectId.startsWith('aircraft-')) return <AircraftDrawing />;

  const object = getSkyObject(objectId);
  switch (object?.kind) {
    case 'sun':
    case 'moon':
    case 'planet':
      return <DiscPicture bodyId={object.id} size={size} timeMs={timeMs} observer={observer} />;
    case 'galileanMoon':
      return <GalileanMoonDrawing moonId={object.id} />;
    case 'constellation':
    case 'asterism':
      return <FigureDrawing figure={object} size={size} />;
    case 'deepSky':
      return <DeepSkyDrawing object={object} />;
    case 'shower':
      return <ShowerDrawing />;
    case 'spacecraft':
      return <SpacecraftDrawing />;
    case 'star':
      return <StarDrawing colorIndex={object.colorIndex} />;
    default:
      return <StarDrawing colorIndex={0.3} />;
  }
}

const useStyles = defineStyles((colors) => ({
  photoFrame: {
    flex: 1,
    overflow: 'hidden',
    borderRadius: radii.round,
    borderWidth: StyleSheet.hairlineWidth,
    borderColor: colors.borderSubtle,
  },
}));

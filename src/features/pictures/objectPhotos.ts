import ngc1313 from '../../../assets/gallery/thumbnails/ngc1313.jpg';
import ngc300 from '../../../assets/gallery/thumbnails/ngc300.jpg';
import ngc3293 from '../../../assets/gallery/thumbnails/ngc3293.jpg';
import ngc3370 from '../../../assets/gallery/thumbnails/ngc3370.jpg';
import ngc3603 from '../../../assets/gallery/thumbnails/ngc3603.jpg';
import ngc3621 from '../../../assets/gallery/thumbnails/ngc3621.jpg';
import ngc4945 from '../../../assets/gallery/thumbnails/ngc4945.jpg';
import ngc6769 from '../../../assets/gallery/thumbnails/ngc6769.jpg';
import ngc908 from '../../../assets/gallery/thumbnails/ngc908.jpg';
import pencil from '../../../assets/gallery/thumbnails/pencil.jpg';
import california from '../../../assets/plates/photos/california.jpg';
import deepField from '../../../assets/plates/photos/deep-field.jpg';
import galacticCenter from '../../../assets/plates/photos/galactic-center.jpg';
import horsehead from '../../../assets/plates/photos/horsehead.jpg';
import ic2944 from '../../../assets/plates/photos/ic2944.jpg';
import lmc from '../../../assets/plates/photos/lmc.jpg';
import m104 from '../../../assets/plates/photos/m104.jpg';
import m17 from '../../../assets/plates/photos/m17.jpg';
import m31 from '../../../assets/plates/photos/m31.jpg';
import m33 from '../../../assets/plates/photos/m33.jpg';
import m42 from '../../../assets/plates/photos/m42.jpg';
import m44 from '../../../assets/plates/photos/m44.jpg';
import m45 from '../../../assets/plates/photos/m45.jpg';
import m51 from '../../../assets/plates/photos/m51.jpg';
import m74 from '../../../assets/plates/photos/m74.jpg';
import m8 from '../../../assets/plates/photos/m8.jpg';
import m83 from '../../../assets/plates/photos/m83.jpg';
import ngc2264 from '../../../assets/plates/photos/ngc2264.jpg';
import ngc253 from '../../../assets/plates/photos/ngc253.jpg';
import ngc3532 from '../../../assets/plates/photos/ngc3532.jpg';
import ngc4755 from '../../../assets/plates/photos/ngc4755.jpg';
import ngc5128 from '../../../assets/plates/photos/ngc5128.jpg';
import ngc6231 from '../../../assets/plates/photos/ngc6231.jpg';
import ngc6752 from '../../../assets/plates/photos/ngc6752.jpg';
import ngc7293 from '../../../assets/plates/photos/ngc7293.jpg';
import veil from '../../../assets/plates/photos/veil.jpg';
import type { BundledImage } from '../../rendering/graphicsContext';

/** Square photographs by object id. */
export const OBJECT_PHOTOS: Partial<Record<string, BundledImage>> = {
  'dso-M8': m8,
  'dso-M17': m17,
  'dso-M31': m31,
  'dso-M33': m33,
  'dso-M42': m42,
  'dso-M43': m42,
  'dso-M44': m44,
  'dso-M45': m45,
  'dso-M51': m51,
  'dso-M74': m74,
  'dso-M83': m83,
  'dso-M104': m104,
  'dso-LMC': lmc,
  'dso-B33': horsehead,
  'dso-IC2944': ic2944,
  'dso-NGC253': ngc253,
  'dso-NGC1499': california,
  'dso-NGC2264': ngc2264,
  'dso-NGC3532': ngc3532,
  'dso-NGC4755': ngc4755,
  'dso-NGC5128': ngc5128,
  'dso-NGC6231': ngc6231,
  'dso-NGC6752': ngc6752,
  'dso-NGC6960': veil,
  'dso-NGC7293': ngc7293,
  'dso-NGC300': ngc300,
  'dso-NGC908': ngc908,
  'dso-NGC1313': ngc1313,
  'dso-NGC2736': pencil,
  'dso-NGC3293': ngc3293,
  'dso-NGC3370': ngc3370,
  'dso-NGC3603': ngc3603,
  'dso-NGC3621': ngc3621,
  'dso-NGC4945': ngc4945,
  'dso-NGC6769': ngc6769,
  'hubble-deep-field': deepField,
  'sagittarius-a-star': galacticCenter,
};

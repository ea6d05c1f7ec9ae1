import deepField from '../../../assets/gallery/images/deepField.jpg';
import helix from '../../../assets/gallery/images/helix.jpg';
import jupiter from '../../../assets/gallery/images/jupiter.jpg';
import ngc1313 from '../../../assets/gallery/images/ngc1313.jpg';
import ngc253 from '../../../assets/gallery/images/ngc253.jpg';
import ngc300 from '../../../assets/gallery/images/ngc300.jpg';
import ngc3293 from '../../../assets/gallery/images/ngc3293.jpg';
import ngc3370 from '../../../assets/gallery/images/ngc3370.jpg';
import ngc346 from '../../../assets/gallery/images/ngc346.jpg';
import ngc3532 from '../../../assets/gallery/images/ngc3532.jpg';
import ngc3603 from '../../../assets/gallery/images/ngc3603.jpg';
import ngc3621 from '../../../assets/gallery/images/ngc3621.jpg';
import ngc4945 from '../../../assets/gallery/images/ngc4945.jpg';
import ngc6752 from '../../../assets/gallery/images/ngc6752.jpg';
import ngc6769 from '../../../assets/gallery/images/ngc6769.jpg';
import ngc908 from '../../../assets/gallery/images/ngc908.jpg';
import orion from '../../../assets/gallery/images/orion.jpg';
import pencil from '../../../assets/gallery/images/pencil.jpg';
import sombrero from '../../../assets/gallery/images/sombrero.jpg';
import whirlpool from '../../../assets/gallery/images/whirlpool.jpg';
import type { GalleryImageId } from '../../catalog/galleryImages';

/** The images at their full resolution. */
export const IMAGE_FILES: Record<GalleryImageId, number> = {
  orion,
  helix,
  whirlpool,
  sombrero,
  ngc346,
  ngc3370,
  jupiter,
  deepField,
  ngc3293,
  ngc3603,
  pencil,
  ngc300,
  ngc3532,
  ngc6752,
  ngc4945,
  ngc3621,
  ngc1313,
  ngc908,
  ngc6769,
  ngc253,
};

import deepField from '../../../assets/gallery/thumbnails/deepField.jpg';
import helix from '../../../assets/gallery/thumbnails/helix.jpg';
import jupiter from '../../../assets/gallery/thumbnails/jupiter.jpg';
import ngc1313 from '../../../assets/gallery/thumbnails/ngc1313.jpg';
import ngc253 from '../../../assets/gallery/thumbnails/ngc253.jpg';
import ngc300 from '../../../assets/gallery/thumbnails/ngc300.jpg';
import ngc3293 from '../../../assets/gallery/thumbnails/ngc3293.jpg';
import ngc3370 from '../../../assets/gallery/thumbnails/ngc3370.jpg';
import ngc346 from '../../../assets/gallery/thumbnails/ngc346.jpg';
import ngc3532 from '../../../assets/gallery/thumbnails/ngc3532.jpg';
import ngc3603 from '../../../assets/gallery/thumbnails/ngc3603.jpg';
import ngc3621 from '../../../assets/gallery/thumbnails/ngc3621.jpg';
import ngc4945 from '../../../assets/gallery/thumbnails/ngc4945.jpg';
import ngc6752 from '../../../assets/gallery/thumbnails/ngc6752.jpg';
import ngc6769 from '../../../assets/gallery/thumbnails/ngc6769.jpg';
import ngc908 from '../../../assets/gallery/thumbnails/ngc908.jpg';
import orion from '../../../assets/gallery/thumbnails/orion.jpg';
import pencil from '../../../assets/gallery/thumbnails/pencil.jpg';
import sombrero from '../../../assets/gallery/thumbnails/sombrero.jpg';
import whirlpool from '../../../assets/gallery/thumbnails/whirlpool.jpg';
import type { GalleryImageId } from '../../catalog/galleryImages';

/** Each is cropped to its subject. */
export const THUMBNAIL_FILES: Record<GalleryImageId, number> = {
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

import deepFieldImage from '../../../assets/gallery/images/deepField.jpg';
import helixImage from '../../../assets/gallery/images/helix.jpg';
import jupiterImage from '../../../assets/gallery/images/jupiter.jpg';
import ngc1313Image from '../../../assets/gallery/images/ngc1313.jpg';
import ngc253Image from '../../../assets/gallery/images/ngc253.jpg';
import ngc300Image from '../../../assets/gallery/images/ngc300.jpg';
import ngc3293Image from '../../../assets/gallery/images/ngc3293.jpg';
import ngc3370Image from '../../../assets/gallery/images/ngc3370.jpg';
import ngc346Image from '../../../assets/gallery/images/ngc346.jpg';
import ngc3532Image from '../../../assets/gallery/images/ngc3532.jpg';
import ngc3603Image from '../../../assets/gallery/images/ngc3603.jpg';
import ngc3621Image from '../../../assets/gallery/images/ngc3621.jpg';
import ngc4945Image from '../../../assets/gallery/images/ngc4945.jpg';
import ngc6752Image from '../../../assets/gallery/images/ngc6752.jpg';
import ngc6769Image from '../../../assets/gallery/images/ngc6769.jpg';
import ngc908Image from '../../../assets/gallery/images/ngc908.jpg';
import orionImage from '../../../assets/gallery/images/orion.jpg';
import pencilImage from '../../../assets/gallery/images/pencil.jpg';
import sombreroImage from '../../../assets/gallery/images/sombrero.jpg';
import whirlpoolImage from '../../../assets/gallery/images/whirlpool.jpg';
import deepFieldThumbnail from '../../../assets/gallery/thumbnails/deepField.jpg';
import helixThumbnail from '../../../assets/gallery/thumbnails/helix.jpg';
import jupiterThumbnail from '../../../assets/gallery/thumbnails/jupiter.jpg';
import ngc1313Thumbnail from '../../../assets/gallery/thumbnails/ngc1313.jpg';
import ngc253Thumbnail from '../../../assets/gallery/thumbnails/ngc253.jpg';
import ngc300Thumbnail from '../../../assets/gallery/thumbnails/ngc300.jpg';
import ngc3293Thumbnail from '../../../assets/gallery/thumbnails/ngc3293.jpg';
import ngc3370Thumbnail from '../../../assets/gallery/thumbnails/ngc3370.jpg';
import ngc346Thumbnail from '../../../assets/gallery/thumbnails/ngc346.jpg';
import ngc3532Thumbnail from '../../../assets/gallery/thumbnails/ngc3532.jpg';
import ngc3603Thumbnail from '../../../assets/gallery/thumbnails/ngc3603.jpg';
import ngc3621Thumbnail from '../../../assets/gallery/thumbnails/ngc3621.jpg';
import ngc4945Thumbnail from '../../../assets/gallery/thumbnails/ngc4945.jpg';
import ngc6752Thumbnail from '../../../assets/gallery/thumbnails/ngc6752.jpg';
import ngc6769Thumbnail from '../../../assets/gallery/thumbnails/ngc6769.jpg';
import ngc908Thumbnail from '../../../assets/gallery/thumbnails/ngc908.jpg';
import orionThumbnail from '../../../assets/gallery/thumbnails/orion.jpg';
import pencilThumbnail from '../../../assets/gallery/thumbnails/pencil.jpg';
import sombreroThumbnail from '../../../assets/gallery/thumbnails/sombrero.jpg';
import whirlpoolThumbnail from '../../../assets/gallery/thumbnails/whirlpool.jpg';
import type { GalleryImageId } from '../../catalog/galleryImages';

/** Each `image` has its full resolution, and each `thumbnail` is cropped to its subject. */
export const GALLERY_FILES: Record<GalleryImageId, { image: number; thumbnail: number }> = {
  orion: { image: orionImage, thumbnail: orionThumbnail },
  helix: { image: helixImage, thumbnail: helixThumbnail },
  whirlpool: { image: whirlpoolImage, thumbnail: whirlpoolThumbnail },
  sombrero: { image: sombreroImage, thumbnail: sombreroThumbnail },
  ngc346: { image: ngc346Image, thumbnail: ngc346Thumbnail },
  ngc3370: { image: ngc3370Image, thumbnail: ngc3370Thumbnail },
  jupiter: { image: jupiterImage, thumbnail: jupiterThumbnail },
  deepField: { image: deepFieldImage, thumbnail: deepFieldThumbnail },
  ngc3293: { image: ngc3293Image, thumbnail: ngc3293Thumbnail },
  ngc3603: { image: ngc3603Image, thumbnail: ngc3603Thumbnail },
  pencil: { image: pencilImage, thumbnail: pencilThumbnail },
  ngc300: { image: ngc300Image, thumbnail: ngc300Thumbnail },
  ngc3532: { image: ngc3532Image, thumbnail: ngc3532Thumbnail },
  ngc6752: { image: ngc6752Image, thumbnail: ngc6752Thumbnail },
  ngc4945: { image: ngc4945Image, thumbnail: ngc4945Thumbnail },
  ngc3621: { image: ngc3621Image, thumbnail: ngc3621Thumbnail },
  ngc1313: { image: ngc1313Image, thumbnail: ngc1313Thumbnail },
  ngc908: { image: ngc908Image, thumbnail: ngc908Thumbnail },
  ngc6769: { image: ngc6769Image, thumbnail: ngc6769Thumbnail },
  ngc253: { image: ngc253Image, thumbnail: ngc253Thumbnail },
};

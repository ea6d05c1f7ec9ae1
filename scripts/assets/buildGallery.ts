// Writes each gallery image, its thumbnail, and the table of image sizes.
import { writeFileSync } from 'node:fs';

import sharp, { type Region } from 'sharp';

import type { GalleryImageId } from '../../src/catalog/galleryImages';

import { resolveOutputFile, resolveSourceFile } from './sourcePackages';

const THUMBNAIL_HEIGHT = 420;

interface GallerySource {
  file: string;
  /** Removes empty margins and anything that the source package painted in. */
  crop?: Region;
  /** The subject's centre as fractions of the cropped image, and the fraction of its height kept. */
  subject?: [x: number, y: number, height: number];
  thumbnail?: { width: number; height: number };
}

const resolveCosmosFile = (name: string): string =>
  resolveSourceFile('mate-screensaver-common', `usr/share/backgrounds/cosmos/${name}.jpg`);
const resolvePlateFile = (name: string): string =>
  resolveSourceFile('stellarium-data', `usr/share/stellarium/nebulae/default/${name}.png`);

const SOURCES: Record<GalleryImageId, GallerySource> = {
  orion: { file: resolveCosmosFile('cloud'), thumbnail: { width: 1080, height: 720 } },
  helix: { file: resolveCosmosFile('helix-nebula'), subject: [0.5, 0.5, 1] },
  whirlpool: { file: resolveCosmosFile('whirlpool'), subject: [0.39, 0.5, 1] },
  sombrero: { file: resolveCosmosFile('sombrero'), thumbnail: { width: 630, height: 420 } },
  ngc346: {
    file: resolveSourceFile('tuxmath-data', 'usr/share/tuxmath/images/backgrounds/0.jpg'),
    crop: { left: 0, top: 0, width: 1280, height: 810 },
  },
  ngc3370: { file: resolveCosmosFile('galaxy-ngc3370'), subject: [0.38, 0.5, 1] },
  jupiter: {
    file: resolveCosmosFile('jupiter'),
    crop: { left: 0, top: 80, width: 720, height: 720 },
  },
  deepField: {
    file: resolveSourceFile(
      'python3-skimage',
      'usr/lib/python3/dist-packages/skimage/data/hubble_deep_field.jpg',
    ),
  },
  ngc3293: { file: resolvePlateFile('n3293'), thumbnail: { width: 512, height: 512 } },
  ngc3603: {
    file: resolvePlateFile('n3603'),
    crop: { left: 0, top: 256, width: 1024, height: 512 },
    subject: [0.5, 0.5, 0.8],
    thumbnail: { width: 640, height: 320 },
  },
  pencil: { file: resolvePlateFile('n2736'), subject: [0.42, 0.48, 0.82] },
  ngc300: { file: resolvePlateFile('n300'), subject: [0.5, 0.5, 0.82] },
  ngc3532: { file: resolvePlateFile('n3532'), subject: [0.5, 0.5, 0.82] },
  ngc6752: { file: resolvePlateFile('n6752'), subject: [0.5, 0.52, 0.7] },
  ngc4945: { file: resolvePlateFile('n4945'), subject: [0.48, 0.48, 0.75] },
  ngc3621: { file: resolvePlateFile('n3621'), subject: [0.5, 0.52, 0.75] },
  ngc1313: { file: resolvePlateFile('n1313'), subject: [0.52, 0.52, 0.8] },
  ngc908: { file: resolvePlateFile('n908'), subject: [0.48, 0.5, 0.88] },
  ngc6769: { file: resolvePlateFile('n6769'), subject: [0.48, 0.56, 0.82] },
  ngc253: {
    file: resolveSourceFile('toasty', 'lib/python3.11/site-packages/toasty/tests/NGC253ALMA.jpg'),
  },
};

async function buildImage(id: string, source: GallerySource): Promise<[string, object]> {
  const original = sharp(source.file).flatten();
  const { data, info } = await (source.crop ? original.extract(source.crop) : original)
    .raw()
    .toBuffer({ resolveWithObject: true });
  const image = sharp(data, { raw: info });
  // A small image is always shown magnified, which exposes compression.
  const quality = info.width > 2000 ? 84 : 92;
  await image
    .clone()
    .jpeg({ quality, chromaSubsampling: '4:4:4', mozjpeg: true })
    .toFile(resolveOutputFile(`gallery/images/${id}.jpg`));

  const size = source.thumbnail ?? { width: THUMBNAIL_HEIGHT, height: THUMBNAIL_HEIGHT };
  const [x, y, heightFraction] = source.subject ?? [0.5, 0.5, 1];
  const height = Math.round(info.height * heightFraction);
  const width = Math.round((height * size.width) / size.height);
  const left = Math.round(x * info.width - width / 2);
  const top = Math.round(y * info.height - height / 2);
  await image
    .extract({ left, top, width, height })
    .resize(size)
    .jpeg({ quality: 84, mozjpeg: true })
    .toFile(resolveOutputFile(`gallery/thumbnails/${id}.jpg`));
  return [id, { width: info.width, height: info.height }];
}

async function buildGallery(): Promise<void> {
  const sizes = await Promise.all(
    Object.entries(SOURCES).map(([id, source]) => buildImage(id, source)),
  );
  const json = JSON.stringify(Object.fromEntries(sizes));
  writeFileSync(resolveOutputFile('gallery/sizes.json'), `${json}\n`);
}

void buildGallery();

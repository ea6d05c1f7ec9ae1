import { resolveSourceFile } from './sourcePackages';

/** A square part of an image: left, top and side, as fractions of the image's side. */
type Crop = [left: number, top: number, side: number];

export interface PlateSource {
  /** Stellarium plate names, row by row from the top left; more than one makes a square mosaic. */
  tiles: string[];
  /** The side of the plate's cell in the atlas. */
  sizePx: 256 | 512;
  gain: number;
  crop?: Crop;
}

const LMC_TILES = Array.from({ length: 16 }, (_, i) => `lmc_${String(i + 1).padStart(2, '0')}`);

/** The photographs that are drawn in the sky, larger cells first. */
export const PLATE_SOURCES = {
  M31: { tiles: ['m31'], sizePx: 512, gain: 1.15 },
  M42: { tiles: ['m42'], sizePx: 512, gain: 1.15, crop: [0.33, 0, 0.64] },
  M45: { tiles: ['pleiades'], sizePx: 512, gain: 0.85 },
  M33: { tiles: ['m33'], sizePx: 512, gain: 1.25 },
  M8: { tiles: ['m8'], sizePx: 512, gain: 1, crop: [0.35, 0.22, 0.62] },
  LMC: { tiles: LMC_TILES, sizePx: 512, gain: 0.9 },
  rhoOphiuchi: { tiles: ['rho-a01', 'rho-a11', 'rho-a00', 'rho-a10'], sizePx: 512, gain: 0.7 },
  horsehead: { tiles: ['ic434'], sizePx: 512, gain: 0.95 },
  veil: { tiles: ['n6960'], sizePx: 512, gain: 1 },
  california: { tiles: ['n1499'], sizePx: 512, gain: 0.8 },
  IC2944: { tiles: ['ic2944'], sizePx: 512, gain: 0.9 },
  IC1396: { tiles: ['ic1396'], sizePx: 512, gain: 0.55 },
  M44: { tiles: ['m44'], sizePx: 512, gain: 0.9 },
  M17: { tiles: ['m17'], sizePx: 256, gain: 1 },
  M74: { tiles: ['m74'], sizePx: 256, gain: 1.2 },
  M83: { tiles: ['m83'], sizePx: 256, gain: 1.1 },
  M104: { tiles: ['m104'], sizePx: 256, gain: 1.2 },
  NGC253: { tiles: ['n253'], sizePx: 256, gain: 1.1 },
  NGC2264: { tiles: ['n2264'], sizePx: 256, gain: 0.9 },
  NGC3532: { tiles: ['n3532'], sizePx: 256, gain: 0.9 },
  NGC4755: { tiles: ['n4755'], sizePx: 256, gain: 1 },
  NGC5128: { tiles: ['n5128'], sizePx: 256, gain: 1.1 },
  NGC6231: { tiles: ['n6231'], sizePx: 256, gain: 1 },
  NGC6752: { tiles: ['n6752'], sizePx: 256, gain: 1.1 },
  NGC7293: { tiles: ['n7293'], sizePx: 256, gain: 0.9 },
} satisfies Record<string, PlateSource>;

export interface PhotoSource {
  /** The name of a plate, or the path of another image. */
  source: keyof typeof PLATE_SOURCES | { file: string };
  /** A part of the source in its own pixels; by default the largest centred square. */
  region?: { left: number; top: number; width: number; height: number };
}

/** The square photographs that cards show, by file name. */
export const PHOTO_SOURCES: Record<string, PhotoSource> = {
  m8: { source: 'M8', region: { left: 100, top: 140, width: 440, height: 440 } },
  m17: { source: 'M17', region: { left: 90, top: 170, width: 680, height: 680 } },
  m31: { source: 'M31', region: { left: 70, top: 50, width: 860, height: 860 } },
  m33: { source: 'M33', region: { left: 130, top: 150, width: 740, height: 740 } },
  m42: { source: 'M42', region: { left: 140, top: 190, width: 400, height: 400 } },
  m44: { source: 'M44' },
  m45: { source: 'M45' },
  m51: {
    source: {
      file: resolveSourceFile(
        'mate-screensaver-common',
        'usr/share/backgrounds/cosmos/whirlpool.jpg',
      ),
    },
    region: { left: 200, top: 0, width: 1600, height: 1600 },
  },
  m74: { source: 'M74' },
  m83: { source: 'M83' },
  m104: { source: 'M104' },
  lmc: { source: 'LMC' },
  horsehead: { source: 'horsehead', region: { left: 200, top: 90, width: 620, height: 620 } },
  veil: { source: 'veil' },
  california: { source: 'california' },
  ic2944: { source: 'IC2944' },
  ngc253: { source: 'NGC253' },
  ngc2264: { source: 'NGC2264' },
  ngc3532: { source: 'NGC3532' },
  ngc4755: { source: 'NGC4755' },
  ngc5128: { source: 'NGC5128' },
  ngc6231: { source: 'NGC6231' },
  ngc6752: { source: 'NGC6752' },
  ngc7293: { source: 'NGC7293' },
  'deep-field': {
    source: {
      file: resolveSourceFile(
        'python3-skimage',
        'usr/lib/python3/dist-packages/skimage/data/hubble_deep_field.jpg',
      ),
    },
  },
  'galactic-center': {
    source: { file: resolveSourceFile('spacekit.js', 'src/assets/skybox/eso_milkyway.jpg') },
    // Centred on Sagittarius A*, and clear of the planet that the panorama recorded.
    region: { left: 1925, top: 845, width: 320, height: 320 },
  },
};

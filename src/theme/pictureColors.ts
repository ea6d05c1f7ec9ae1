import type { BodyId } from '../astronomy/bodies';
import type { GalileanMoonId } from '../catalog/skyObject';

// Pass each colour through the theme's `adaptColor`, so that night vision applies to it.

export const DRAWING_COLORS = {
  starlight: '#FFFFFF',
  hotStar: '#B9CEFF',
  oldStar: '#FFE3B8',
  hydrogen: '#F0608A',
  oxygen: '#5FD3DA',
  meteor: '#BFF5DD',
  hull: '#E6EAF2',
  hullShade: '#8590A8',
  solarCell: '#2F5296',
  goldFoil: '#E0A94A',
  portLight: '#FF5A4F',
  starboardLight: '#5BE88F',
};

export const BODY_COLORS: Record<BodyId, string> = {
  sun: '#FFD37A',
  moon: '#D9D7D2',
  mercury: '#B9B0A4',
  venus: '#F6E8C0',
  mars: '#DE8450',
  jupiter: '#E0BE96',
  saturn: '#E8CF9A',
  uranus: '#A8DDE3',
  neptune: '#78A7E6',
};

export const GALILEAN_MOON_COLORS: Record<
  GalileanMoonId,
  { surface: string; terrain: string; spot: string }
> = {
  io: { surface: '#EBD77E', terrain: '#D98A3D', spot: '#4A2A1C' },
  europa: { surface: '#E9E2D3', terrain: '#B98F6A', spot: '#96583A' },
  ganymede: { surface: '#B5AA9B', terrain: '#5E5245', spot: '#F4F1EA' },
  callisto: { surface: '#6B6055', terrain: '#3C352F', spot: '#E4DED2' },
};

/** Stands in for the sky while a picture of it renders. */
export const SKY_PLACEHOLDER_COLORS = { zenith: '#040B20', horizon: '#0F2046' };

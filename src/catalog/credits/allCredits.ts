import { CATALOG_CREDITS } from './catalog';
import type { Credit } from './credit';
import { DISC_CREDITS } from './discs';
import { FONT_CREDITS } from './fonts';
import { JOURNEY_CREDITS } from './journeys';
import { LIVE_CREDITS } from './live';
import { MAP_CREDITS } from './map';
import { MODEL_CREDITS } from './models';
import { SKY_CREDITS } from './sky';

export const ALL_CREDITS: readonly Credit[] = [
  ...CATALOG_CREDITS,
  ...DISC_CREDITS,
  ...FONT_CREDITS,
  ...JOURNEY_CREDITS,
  ...LIVE_CREDITS,
  ...MAP_CREDITS,
  ...MODEL_CREDITS,
  ...SKY_CREDITS,
];

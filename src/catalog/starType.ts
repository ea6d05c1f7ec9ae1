import type { LocalizedText } from '../text/language';

import type { Star } from './skyObject';

const COLORS: Record<string, LocalizedText> = {
  W: { en: 'Blue', tr: 'Mavi' },
  O: { en: 'Blue', tr: 'Mavi' },
  B: { en: 'Blue-white', tr: 'Mavi-beyaz' },
  A: { en: 'White', tr: 'Beyaz' },
  F: { en: 'Yellow-white', tr: 'Sarı-beyaz' },
  G: { en: 'Yellow', tr: 'Sarı' },
  K: { en: 'Orange', tr: 'Turuncu' },
  M: { en: 'Red', tr: 'Kırmızı' },
  S: { en: 'Red', tr: 'Kırmızı' },
  C: { en: 'Red', tr: 'Kırmızı' },
  N: { en: 'Red', tr: 'Kırmızı' },
};

/** By Morgan-Keenan luminosity class. Subgiants and main-sequence stars are plain "stars". */
const SIZES: Record<string, LocalizedText> = {
  I: { en: 'supergiant', tr: 'üstdev' },
  II: { en: 'giant', tr: 'dev' },
  III: { en: 'giant', tr: 'dev' },
};

/** Names the primary component of `star` by the colour and luminosity class of its spectrum. */
export function getStarTypeName({ spectralType = '' }: Pick<Star, 'spectralType'>): LocalizedText {
  const [primaryType = ''] = spectralType.split(/\+(?=[OBAFGKMDW])/);
  const color = COLORS[/[A-Z]/.exec(primaryType)?.[0] ?? ''];
  if (!color) return { en: 'Star', tr: 'Yıldız' };
  const size = SIZES[/IV|V|I{1,3}/.exec(primaryType)?.[0] ?? ''] ?? { en: 'star', tr: 'yıldız' };
  return { en: `${color.en} ${size.en}`, tr: `${color.tr} ${size.tr}` };
}

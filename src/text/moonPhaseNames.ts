import type { MoonPhaseName } from '../astronomy/moonPhase';

import type { LocalizedText } from './language';

export const MOON_PHASE_NAMES: Record<MoonPhaseName, LocalizedText> = {
  new: { en: 'New Moon', tr: 'Yeni Ay' },
  waxingCrescent: { en: 'Waxing crescent', tr: 'Büyüyen hilal' },
  firstQuarter: { en: 'First quarter', tr: 'İlk dördün' },
  waxingGibbous: { en: 'Waxing gibbous', tr: 'Büyüyen şişkin Ay' },
  full: { en: 'Full Moon', tr: 'Dolunay' },
  waningGibbous: { en: 'Waning gibbous', tr: 'Küçülen şişkin Ay' },
  lastQuarter: { en: 'Last quarter', tr: 'Son dördün' },
  waningCrescent: { en: 'Waning crescent', tr: 'Küçülen hilal' },
};

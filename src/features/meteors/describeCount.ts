import { i18n } from '../../i18n';
import type { MeteorLog } from '../../storage/meteorRepository';
import type { Language } from '../../text/language';

import { findShower, getMemberName, groupMeteors } from './showers';

/** "78 Geminids", or "3 meteors" if none of them belongs to a shower. */
export function describeCount(log: MeteorLog, language: Language): string {
  const shower = findShower(log.showerCode);
  const count = groupMeteors(log).showerMeteors.length;
  if (!shower || count === 0)
    return i18n.t('meteors.meteorCount', { count: log.meteors.length, lng: language });
  // A Turkish noun stays singular after a number.
  const isPlural = language === 'en' && count > 1;
  return `${count} ${isPlural ? shower.name.en : getMemberName(shower, language)}`;
}

import { useTranslation } from 'react-i18next';

import type { DarkSite } from '../../catalog/darkSites';
import { getCountryName } from '../../catalog/towns';
import { useLanguage } from '../../i18n';

/** "Dark-sky park · Greece". */
export function useSiteCaption({ designation, countryCode }: DarkSite): string {
  const { t } = useTranslation();
  return `${t(`darkSky.designation.${designation}`)} · ${getCountryName(countryCode)[useLanguage()]}`;
}

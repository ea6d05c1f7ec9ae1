import { useTranslation } from 'react-i18next';

import { useLanguage } from '../../i18n';

import type { PlanViewProps } from './planView';
import type { WordingContext } from './sightText';

export function useWordingContext({ nowMs, site }: PlanViewProps): WordingContext {
  const { t } = useTranslation();
  return { t, language: useLanguage(), timeZone: site.timeZone, nowMs };
}

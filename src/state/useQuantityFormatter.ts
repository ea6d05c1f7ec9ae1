import type { Quantity } from '../catalog/figure';
import { useLanguage } from '../i18n';
import { formatQuantity } from '../text/formatQuantity';

import { useSettings } from './settingsStore';

/** Formats quantities in the user's language and units. */
export function useQuantityFormatter(): (quantity: Quantity) => string {
  const language = useLanguage();
  const units = useSettings((settings) => settings.units);
  return (quantity) => formatQuantity(quantity, language, units);
}

import { clamp } from 'es-toolkit';
import { useWindowDimensions } from 'react-native';

import { MAX_FONT_SCALE } from '../../components/AppText';

/** The phone's text size setting, for what is sized outside a text view. */
export function useTextScale(): number {
  return clamp(useWindowDimensions().fontScale, 1, MAX_FONT_SCALE);
}

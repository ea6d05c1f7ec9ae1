import { useIsFocused } from '@react-navigation/native';

import { useIsAppActive } from '../state/useIsAppActive';

/** Whether this screen is in front and the app is active: the condition for sensors, GL and polling. */
export function useIsScreenVisible(): boolean {
  const isFocused = useIsFocused();
  const isAppActive = useIsAppActive();
  return isFocused && isAppActive;
}

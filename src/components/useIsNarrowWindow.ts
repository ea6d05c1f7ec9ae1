import { useWindowDimensions } from 'react-native';

const MIN_REGULAR_WIDTH = 380;

/** True on the 360- and 375-point phones, where a row has no room for decoration. */
export function useIsNarrowWindow(): boolean {
  return useWindowDimensions().width < MIN_REGULAR_WIDTH;
}

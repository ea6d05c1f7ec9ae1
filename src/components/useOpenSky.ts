import { useNavigation } from '@react-navigation/native';
import { useCallback } from 'react';

/** Returns a function that closes the open screens and shows the Sky tab. */
export function useOpenSky(): () => void {
  const navigation = useNavigation();
  return useCallback(
    () => navigation.navigate('Tabs', { screen: 'Sky' }, { pop: true }),
    [navigation],
  );
}

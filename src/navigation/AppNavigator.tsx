import { createStaticNavigation, DarkTheme } from '@react-navigation/native';
import { type ReactElement, useMemo } from 'react';

import { useTheme } from '../theme';

import { rootStack } from './rootStack';

const Navigation = createStaticNavigation(rootStack);

export function AppNavigator(): ReactElement {
  const { background } = useTheme().colors;
  const theme = useMemo(
    () => ({ ...DarkTheme, colors: { ...DarkTheme.colors, background, card: background } }),
    [background],
  );
  return <Navigation theme={theme} />;
}

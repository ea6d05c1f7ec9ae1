import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { Platform } from 'react-native';

import { ExploreScreen } from '../screens/ExploreScreen';
import { SkyScreen } from '../screens/SkyScreen';
import { YouScreen } from '../screens/YouScreen';
import { useTheme } from '../theme';

import { BackgroundEffects } from './BackgroundEffects';
import { TabBar } from './TabBar';
import { exploreRoutes } from './routes/exploreRoutes';
import { journeyRoutes } from './routes/journeyRoutes';
import { keepsakeRoutes } from './routes/keepsakeRoutes';
import { liveRoutes } from './routes/liveRoutes';
import { observingRoutes } from './routes/observingRoutes';
import { sharingRoutes } from './routes/sharingRoutes';
import { skyRoutes } from './routes/skyRoutes';

const tabs = createBottomTabNavigator({
  // Both choices keep the sky's GL context. Android destroys it when its view is detached. An
  // attached tab is hidden with `display: 'none'`, which on iOS deletes the native views.
  detachInactiveScreens: Platform.OS === 'ios',
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { Sky: SkyScreen, Explore: ExploreScreen, You: YouScreen },
});

// Android detaches the screens under a card, and the sky would reload on each return. It keeps them
// under a transparent modal. A modal on iOS would cover the toasts and the confirmation dialog.
const PRESENTATION = Platform.OS === 'android' ? 'transparentModal' : 'card';

export const rootStack = createNativeStackNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <BackgroundEffects />
    </>
  ),
  screenOptions: ({ theme }) => ({
    headerShown: false,
    presentation: PRESENTATION,
    contentStyle: { backgroundColor: theme.colors.background },
  }),
  screens: {
    Tabs: tabs,
    ...skyRoutes,
    ...keepsakeRoutes,
    ...sharingRoutes,
    ...liveRoutes,
    ...exploreRoutes,
    ...journeyRoutes,
    ...observingRoutes,
  },
}).with(function RootStack({ Navigator }) {
  // Neither system lets an app tint its navigation bar or home indicator, so night vision hides them.
  const { isNightVision } = useTheme();
  return (
    <Navigator
      screenOptions={{ navigationBarHidden: isNightVision, autoHideHomeIndicator: isNightVision }}
    />
  );
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StaticParamList<typeof rootStack> {}
  }
}

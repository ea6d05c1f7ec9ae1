import { createBottomTabNavigator } from '@react-navigation/bottom-tabs';
import type { StaticParamList } from '@react-navigation/native';
import { createNativeStackNavigator } from '@react-navigation/native-stack';

import { ExploreScreen } from '../screens/ExploreScreen';
import { SkyScreen } from '../screens/SkyScreen';
import { YouScreen } from '../screens/YouScreen';

import { BackgroundEffects } from './BackgroundEffects';
import { exploreRoutes } from './routes/exploreRoutes';
import { journeyRoutes } from './routes/journeyRoutes';
import { keepsakeRoutes } from './routes/keepsakeRoutes';
import { liveRoutes } from './routes/liveRoutes';
import { observingRoutes } from './routes/observingRoutes';
import { sharingRoutes } from './routes/sharingRoutes';
import { skyRoutes } from './routes/skyRoutes';
import { TabBar } from './TabBar';

const tabs = createBottomTabNavigator({
  // Detaching the Sky tab would destroy its GL context on Android.
  detachInactiveScreens: false,
  tabBar: (props) => <TabBar {...props} />,
  screenOptions: { headerShown: false },
  screens: { Sky: SkyScreen, Explore: ExploreScreen, You: YouScreen },
});

// Every route is a card. A native modal would cover the toasts and the confirmation dialog.
export const rootStack = createNativeStackNavigator({
  layout: ({ children }) => (
    <>
      {children}
      <BackgroundEffects />
    </>
  ),
  screenOptions: { headerShown: false },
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
});

declare global {
  namespace ReactNavigation {
    // eslint-disable-next-line @typescript-eslint/no-empty-object-type
    interface RootParamList extends StaticParamList<typeof rootStack> {}
  }
}

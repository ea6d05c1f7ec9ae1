import { EventsScreen } from '../../screens/EventsScreen';

export const exploreRoutes = {
  Events: EventsScreen,
};

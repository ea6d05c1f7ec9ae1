import { DarkSiteScreen } from '../../screens/DarkSiteScreen';
import { DarkSkyScreen } from '../../screens/DarkSkyScreen';
import { EventDetailScreen } from '../../screens/EventDetailScreen';
import { EventsScreen } from '../../screens/EventsScreen';

export const exploreRoutes = {
  Events: EventsScreen,
  EventDetail: EventDetailScreen,
  DarkSky: DarkSkyScreen,
  DarkSite: DarkSiteScreen,
};

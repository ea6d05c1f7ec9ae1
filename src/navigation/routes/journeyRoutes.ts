import { BlackHoleJourneyScreen } from '../../screens/BlackHoleJourneyScreen';
import { GalaxyJourneyScreen } from '../../screens/GalaxyJourneyScreen';
import { GalleryScreen } from '../../screens/GalleryScreen';

export const journeyRoutes = {
  GalaxyJourney: GalaxyJourneyScreen,
  BlackHoleJourney: BlackHoleJourneyScreen,
  Gallery: GalleryScreen,
};

import { BlackHoleJourneyScreen } from '../../screens/BlackHoleJourneyScreen';
import { GalaxyJourneyScreen } from '../../screens/GalaxyJourneyScreen';
import { GalleryImageScreen } from '../../screens/GalleryImageScreen';
import { GalleryScreen } from '../../screens/GalleryScreen';

// iOS 26 goes back on a swipe anywhere, which would take these screens' horizontal drags.
const DRAG_SCREEN_OPTIONS = { gestureEnabled: false };

export const journeyRoutes = {
  GalaxyJourney: { screen: GalaxyJourneyScreen, options: DRAG_SCREEN_OPTIONS },
  BlackHoleJourney: { screen: BlackHoleJourneyScreen, options: DRAG_SCREEN_OPTIONS },
  Gallery: GalleryScreen,
  GalleryImage: { screen: GalleryImageScreen, options: DRAG_SCREEN_OPTIONS },
};

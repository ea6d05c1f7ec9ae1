export { BlackHoleJourney } from './BlackHoleJourney';
export { GalaxyJourney } from './GalaxyJourney';
export { JourneyCards } from './JourneyCards';

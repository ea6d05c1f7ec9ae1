export { DarkSiteCard } from './DarkSiteCard';
export { DarkSiteDetail } from './DarkSiteDetail';
export { DarkSkyCard } from './DarkSkyCard';
export { DarkSkyFinder } from './DarkSkyFinder';

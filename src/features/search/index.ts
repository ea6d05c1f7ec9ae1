export { SkySearch } from './SkySearch';

export { SkyView } from './SkyView';

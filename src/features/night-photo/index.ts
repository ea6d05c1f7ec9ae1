export { NightPhotoView } from './NightPhotoView';

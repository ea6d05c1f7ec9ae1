export { ObjectPhoto } from './ObjectPhoto';
export { ObjectPicture } from './ObjectPicture';

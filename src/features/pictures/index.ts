export { ObjectPhoto } from './ObjectPhoto';
export { ObjectPicture } from './ObjectPicture';
export { Glow } from './drawings/Drawing';

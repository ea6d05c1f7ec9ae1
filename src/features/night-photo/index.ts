export { NightPhotoView } from './NightPhotoView';
export { useAbandonedFrameCleanup } from './useNightPhoto';

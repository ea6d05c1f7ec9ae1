export { useUploadQueue } from './useUploadQueue';

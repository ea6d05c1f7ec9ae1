export { GalleryCard } from './GalleryCard';
export { GalleryGrid } from './GalleryGrid';
export { GalleryViewer } from './GalleryViewer';

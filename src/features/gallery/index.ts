export function GalleryCard(): null {
  return null;
}

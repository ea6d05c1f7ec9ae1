export type OffscreenGl = object;

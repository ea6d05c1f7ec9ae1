export type BurstCamera = object;

import type { LoadTextureSource } from '../rendering/graphicsContext';

export interface AssetLoader {
  loadTextureSource: LoadTextureSource;
}

import atlas from '../../../assets/sky/spriteAtlas.json';
import atlasImage from '../../../assets/sky/spriteAtlas.png';
import { setBlendMode } from '../gl/blending';
import { createInstancedQuads } from '../gl/geometry';
import { createShaderProgram, type UniformValues } from '../gl/shaderProgram';
import type { LayerContext } from '../skyLayer';

import { SPRITE_ATTRIBUTE_SIZES, type SpriteList } from './spriteList';
import { SPRITE_FRAGMENT_GLSL, SPRITE_VERTEX_GLSL } from './spriteShader';

const ATLAS_TEXTURE = {
  width: atlas.size,
  height: atlas.size,
  tiles: [{ image: atlasImage, x: 0, y: 0 }],
};

export interface SpriteBatch {
  /** All shadows are drawn first, so that none covers a letter. */
  draw(sprites: SpriteList, shadowOpacity: number, frameUniforms: UniformValues): void;
  dispose(): void;
}

export function createSpriteBatch({ gl, textureLoader }: LayerContext): SpriteBatch {
  const program = createShaderProgram(gl, SPRITE_VERTEX_GLSL, SPRITE_FRAGMENT_GLSL);
  const quads = createInstancedQuads(gl, SPRITE_ATTRIBUTE_SIZES, 'dynamic');
  const atlasTexture = textureLoader.loadTexture(ATLAS_TEXTURE);
  const shadowUniforms = { spriteAtlas: atlasTexture.texture, shadowOpacity: 0 };
  const shapeUniforms = { ...shadowUniforms };

  return {
    draw(sprites, shadowOpacity, frameUniforms) {
      if (!atlasTexture.isLoaded || sprites.count === 0) return;
      shadowUniforms.shadowOpacity = shadowOpacity;
      setBlendMode(gl, 'over');
      quads.upload(sprites.data, sprites.count);
      program.use(shadowUniforms, frameUniforms);
      quads.draw(sprites.count);
      program.use(shapeUniforms, frameUniforms);
      quads.draw(sprites.count);
    },
    dispose() {
      program.dispose();
      quads.dispose();
    },
  };
}

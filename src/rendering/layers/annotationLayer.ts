import atlas from '../../../assets/sky/spriteAtlas.json';
import atlasImage from '../../../assets/sky/spriteAtlas.png';
import { setBlendMode } from '../gl/blending';
import { createInstancedQuads } from '../gl/geometry';
import { createShaderProgram } from '../gl/shaderProgram';
import { SPRITE_ATTRIBUTE_SIZES, type SpriteList } from '../labels/spriteList';
import { SPRITE_FRAGMENT_GLSL, SPRITE_VERTEX_GLSL } from '../labels/spriteShader';
import type { LayerContext, SkyLayer } from '../skyLayer';

const ATLAS_TEXTURE = {
  width: atlas.size,
  height: atlas.size,
  tiles: [{ image: atlasImage, x: 0, y: 0 }],
};

/** Labels, markers and compass points. All shadows are drawn first, so that none covers a letter. */
export function createAnnotationLayer(
  { gl, textureLoader }: LayerContext,
  sprites: SpriteList,
): SkyLayer {
  const program = createShaderProgram(gl, SPRITE_VERTEX_GLSL, SPRITE_FRAGMENT_GLSL);
  const quads = createInstancedQuads(gl, SPRITE_ATTRIBUTE_SIZES, 'dynamic');
  const atlasTexture = textureLoader.loadTexture(ATLAS_TEXTURE);
  const shadowUniforms = { spriteAtlas: atlasTexture.texture, shadowOpacity: 0 };
  const shapeUniforms = { ...shadowUniforms };

  return {
    update({ darknessFactor, scene }) {
      shadowUniforms.shadowOpacity = scene.isOverCamera ? 0.8 : 0.2 + 0.38 * darknessFactor;
      return false;
    },
    draw(frame) {
      if (!atlasTexture.isLoaded || sprites.count === 0) return;
      setBlendMode(gl, 'over');
      quads.upload(sprites.data);
      program.use(shadowUniforms, frame.uniforms);
      quads.draw(sprites.count);
      program.use(shapeUniforms, frame.uniforms);
      quads.draw(sprites.count);
    },
    dispose() {
      program.dispose();
      quads.dispose();
    },
  };
}

import { createSpriteBatch } from '../labels/spriteBatch';
import type { SpriteList } from '../labels/spriteList';
import type { LayerContext, SkyLayer } from '../skyLayer';

/** Labels, markers and compass points. */
export function createAnnotationLayer(context: LayerContext, sprites: SpriteList): SkyLayer {
  const batch = createSpriteBatch(context);
  return {
    update: () => false,
    draw({ darknessFactor, scene, uniforms }) {
      batch.draw(sprites, scene.isOverCamera ? 0.8 : 0.2 + 0.38 * darknessFactor, uniforms);
    },
    dispose: batch.dispose,
  };
}

/**
 * Both modes take premultiplied colour. `over` covers what is behind; `screen` adds light and never
 * clips. With `screen`, output the largest channel as alpha, so that it also shows over the camera.
 */
export function setBlendMode(gl: WebGL2RenderingContext, mode: 'over' | 'screen'): void {
  gl.blendFunc(gl.ONE, mode === 'over' ? gl.ONE_MINUS_SRC_ALPHA : gl.ONE_MINUS_SRC_COLOR);
}

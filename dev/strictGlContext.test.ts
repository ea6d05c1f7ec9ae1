import { createStrictGlContext } from './strictGlContext';

const browserGl = {
  RGBA: 1,
  RED: 2,
  UNSIGNED_BYTE: 3,
  FRAMEBUFFER_BINDING: 4,
  fenceSync: () => 'sync',
  getError: () => 0,
  getParameter: () => null,
  readPixels() {},
};
const { gl, runFrame } = createStrictGlContext(browserGl);

test('throws on a method that expo-gl lacks', () => {
  expect(() => gl.fenceSync()).toThrow('does not implement fenceSync');
});

test('throws on a blocking call inside a frame', () => {
  expect(() => runFrame(() => gl.getError())).toThrow('blocks');
});

test('allows a blocking call outside a frame', () => {
  expect(gl.getError()).toBe(0);
});

test('throws on a read of a single channel', () => {
  expect(() => gl.readPixels(0, 0, 1, 1, gl.RED, gl.UNSIGNED_BYTE, [])).toThrow('RGBA');
});

test('throws on a query of the bound framebuffer', () => {
  expect(() => gl.getParameter(gl.FRAMEBUFFER_BINDING)).toThrow('cannot be queried');
});

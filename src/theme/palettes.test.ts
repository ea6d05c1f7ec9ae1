import { convertToRed } from './color';
import { nightPalette } from './palettes';

test.each(Object.entries(nightPalette))('night colour %s has no green or blue', (_name, color) => {
  expect(color).toMatch(/^(#[0-9A-F]{2}0000|rgba\(\d+, 0, 0, [\d.]+\))$/);
});

test('keeps a blue illustration visible when converting it to red', () => {
  expect(convertToRed('#78C8FF')).toBe('#d40000');
});

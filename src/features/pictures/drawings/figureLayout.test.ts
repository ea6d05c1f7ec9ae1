import { ASTERISMS, CONSTELLATIONS, getConstellation } from '../../../catalog/constellations';

import { layOutFigure } from './figureLayout';

test.each([...CONSTELLATIONS, ...ASTERISMS])('fills the drawing with $id', (figure) => {
  const distances = layOutFigure(figure).stars.map(({ x, y }) => Math.hypot(x, y));
  expect(Math.max(...distances)).toBeCloseTo(43);
});

test('draws Betelgeuse above and to the left of Rigel', () => {
  const [rigel, betelgeuse] = layOutFigure(getConstellation('Ori')).stars;
  expect(betelgeuse.x).toBeLessThan(rigel.x);
  expect(betelgeuse.y).toBeLessThan(rigel.y);
});

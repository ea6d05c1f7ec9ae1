import fc from 'fast-check';

import { layoutMomentScene, MOMENT_SCENE } from './momentScene';

const anyObserver = fc.record({
  latitudeDeg: fc.double({ min: -90, max: 90, noNaN: true }),
  longitudeDeg: fc.double({ min: -180, max: 180, noNaN: true }),
  elevationM: fc.constant(0),
});

function checkLayouts(check) {
  const property = fc.property(
    fc.integer({ min: 320, max: 430 }),
    anyObserver,
    anyObserver,
    (width, ...towns) => check(layoutMomentScene(width, towns), width),
  );
  fc.assert(property, { seed: 18 });
}

test('both pins lie on the globe, inside the scene', () => {
  checkLayouts(({ pins, limbRadius }, width) => {
    for (const { x, y } of pins) {
      expect(Math.hypot(x - width / 2, y - MOMENT_SCENE.earthTop - limbRadius)).toBeLessThan(
        limbRadius,
      );
      expect(y).toBeLessThan(MOMENT_SCENE.height);
    }
  });
});

test('the town labels never overlap', () => {
  checkLayouts(({ pins }) => {
    expect(Math.abs(pins[0].labelX - pins[1].labelX)).toBeGreaterThanOrEqual(
      MOMENT_SCENE.labelWidth - 1e-6,
    );
  });
});

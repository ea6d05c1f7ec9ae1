import fc from 'fast-check';

import { IZMIR } from '../../../../test/observers';
import { toDirection } from '../../../astronomy/directions';
import { computeSkyFrame } from '../../../astronomy/frames';

import { createConstellationPath, projectToChart } from './chartGeometry';
import { layOutChartLabels } from './chartLabelLayout';

const RADIUS = 150;
const OPTIONS = { seed: 7, numRuns: 40 };

const anyFrame = fc
  .tuple(
    fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 11) }),
    fc.integer({ min: -90, max: 90 }),
    fc.integer({ min: -180, max: 180 }),
  )
  .map(([timeMs, latitudeDeg, longitudeDeg]) =>
    computeSkyFrame(timeMs, { latitudeDeg, longitudeDeg, elevationM: 0 }),
  );

test('puts the eastern horizon on the left of the rim', () => {
  const { x, y } = projectToChart(toDirection({ azimuthDeg: 90, altitudeDeg: 0 }), RADIUS);
  expect(x).toBeCloseTo(-RADIUS);
  expect(y).toBeCloseTo(0);
});

test('keeps every constellation line inside the horizon', () => {
  fc.assert(
    fc.property(anyFrame, (frame) => {
      const points = [
        ...createConstellationPath(frame, RADIUS, 'all').matchAll(/[ML]([^ ]+) ([^ML]+)/g),
      ];
      expect(points.length).toBeGreaterThan(400);
      const distances = points.map(([, x, y]) => Math.hypot(Number(x), Number(y)));
      expect(Math.max(...distances)).toBeLessThan(RADIUS + 0.02);
    }),
    OPTIONS,
  );
});

describe('on a summer evening', () => {
  const frame = computeSkyFrame(Date.parse('1990-08-29T18:40Z'), IZMIR);
  const listNames = () => layOutChartLabels(frame, RADIUS, 'en').map(({ text }) => text);

  test('names the brightest objects above the horizon', () => {
    expect(listNames()).toEqual(expect.arrayContaining(['Moon', 'Saturn', 'Vega']));
  });

  test('does not name a star below the horizon', () => {
    expect(listNames()).not.toContain('Sirius');
  });
});

test('never overlaps two labels', () => {
  fc.assert(
    fc.property(anyFrame, fc.constantFrom('en', 'tr'), (frame, language) => {
      const rects = layOutChartLabels(frame, RADIUS, language).map(({ rect }) => rect);
      rects.forEach((first, index) =>
        rects.slice(index + 1).forEach((second) => {
          const gapX = Math.max(
            first.x - second.x - second.width,
            second.x - first.x - first.width,
          );
          const gapY = Math.abs(first.y - second.y) - first.height;
          expect(Math.max(gapX, gapY)).toBeGreaterThan(-1e-9);
        }),
      );
    }),
    OPTIONS,
  );
});

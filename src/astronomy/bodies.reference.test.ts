import { toObserver } from '../../test/observers';
import { readReferenceTable } from '../../test/referenceTables';

import { computeBodyState } from './bodies';
import { computeSeparationDeg, toDirection } from './directions';
import { computeSkyFrame } from './frames';

const { cases } = readReferenceTable('body-positions');

function computeState(row) {
  const frame = computeSkyFrame(Date.parse(row.time), toObserver(row.observer));
  return computeBodyState(row.body.toLowerCase(), frame);
}

test.each(cases)('places $body at $time within tolerance', (row) => {
  const expected = toDirection({ azimuthDeg: row.azimuth_deg, altitudeDeg: row.altitude_deg });
  // Predictions of Earth's rotation diverge late in the century, which only the Moon shows.
  const toleranceArcsec = row.body === 'Moon' && row.time >= '2053' ? 100 : 40;
  expect(computeSeparationDeg(computeState(row).direction, expected) * 3600).toBeLessThan(
    toleranceArcsec,
  );
});

test.each(cases.filter((row) => row.magnitude !== null))(
  'gives the magnitude of $body at $time within 0.3',
  (row) => {
    expect(Math.abs(computeState(row).magnitude - row.magnitude)).toBeLessThan(0.3);
  },
);

test.each(cases)('gives the diameter of $body at $time within 0.2%', (row) => {
  const ratio = (computeState(row).angularDiameterDeg * 3600) / row.diameter_arcsec;
  expect(Math.abs(ratio - 1)).toBeLessThan(0.002);
});

test.each(cases.filter((row) => row.constellation !== null))(
  'finds $body in $constellation at $time',
  (row) => {
    expect(computeState(row).constellation).toBe(row.constellation);
  },
);

import { toObserver } from '../../test/observers';
import { readReferenceTable } from '../../test/referenceTables';
import { getStarByHip } from '../catalog/stars';

import { computeSeparationDeg, toDirection } from './directions';
import { computeObjectPosition } from './objectPosition';

/** A binary whose orbital motion catalogues average differently. */
const ALPHA_CENTAURI_HIPS = [71681, 71683];

test.each(readReferenceTable('star-positions').cases)(
  'places HIP $hip at $time within tolerance',
  (row) => {
    const { direction } = computeObjectPosition(
      getStarByHip(row.hip),
      Date.parse(row.time),
      toObserver(row.observer),
    );
    const expected = toDirection({ azimuthDeg: row.azimuth_deg, altitudeDeg: row.altitude_deg });
    const toleranceArcsec = ALPHA_CENTAURI_HIPS.includes(row.hip) ? 90 : 30;
    expect(computeSeparationDeg(direction, expected) * 3600).toBeLessThan(toleranceArcsec);
  },
);

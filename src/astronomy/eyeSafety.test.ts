import { ISTANBUL } from '../../test/observers';

import { computeBodyState } from './bodies';
import { toDirection, toHorizontal } from './directions';
import { isNearSunByDay } from './eyeSafety';
import { computeSkyFrame } from './frames';

test.each([
  ['14 degrees from the midday Sun', '2027-01-15T10:00Z', 14, true],
  ['16 degrees from the midday Sun', '2027-01-15T10:00Z', 16, false],
  ['14 degrees from a Sun that has set', '2027-01-15T15:30Z', 14, false],
])('judges a direction %s', (_, time, offsetDeg, expected) => {
  const frame = computeSkyFrame(Date.parse(time), ISTANBUL);
  const { azimuthDeg, altitudeDeg } = toHorizontal(computeBodyState('sun', frame).direction);
  expect(
    isNearSunByDay(toDirection({ azimuthDeg, altitudeDeg: altitudeDeg + offsetDeg }), frame),
  ).toBe(expected);
});

import { createScene } from '../../../test/skyScenes';
import { MINUTE_MS } from '../../astronomy/units';

import { getAppearance } from './appearanceCache';

function isMoonReusedAfter(time, elapsedMs) {
  const scene = createScene({ time });
  const appearance = getAppearance('moon', scene);
  return getAppearance('moon', { ...scene, timeMs: scene.timeMs + elapsedMs }) === appearance;
}

test('reuses the appearance of the Moon a minute later', () => {
  expect(isMoonReusedAfter('2027-01-18T19:00Z', MINUTE_MS)).toBe(true);
});

test('recomputes the appearance of the Moon a quarter of an hour earlier', () => {
  expect(isMoonReusedAfter('2027-01-18T19:00Z', -15 * MINUTE_MS)).toBe(false);
});

test('recomputes the appearance of an eclipsed Moon a minute later', () => {
  expect(isMoonReusedAfter('2028-12-31T15:30Z', MINUTE_MS)).toBe(false);
});

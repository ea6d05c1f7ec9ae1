import { KM_PER_AU } from 'astronomy-engine';
import fc from 'fast-check';
import { vec2, vec3 } from 'gl-matrix';

import { ISTANBUL } from '../../../test/observers';
import { BODY_IDS, computeBodyState } from '../../astronomy/bodies';
import { computeSeparationDeg, toHorizontal } from '../../astronomy/directions';
import { computeSkyFrame } from '../../astronomy/frames';
import { createOrientation, writeUprightOrientation } from '../../orientation/viewOrientation';
import { createProjection, projectDirection, updateProjection } from '../projection';

import { getDiscOpacity, updateDrawnRadii } from './discLayout';
import { DISC_STYLES } from './discStyles';

const BAMBERG = { latitudeDeg: 49.89, longitudeDeg: 10.89, elevationM: 0 };

/** The bodies in a 390 × 844 view that points at the Moon. */
function layOutBodies(timeMs, observer, zoom) {
  const skyFrame = computeSkyFrame(timeMs, observer);
  const states = BODY_IDS.map((id) => computeBodyState(id, skyFrame));
  const { azimuthDeg, altitudeDeg } = toHorizontal(states[1].direction);
  const orientation = writeUprightOrientation(createOrientation(), azimuthDeg, altitudeDeg);
  const scene = { orientation, zoom, centerY: 422, isOverCamera: false };
  const projection = createProjection(390, 844);
  updateProjection(projection, scene);
  const bodies = states.map((state) => {
    const screenPoint = vec2.create();
    projectDirection(screenPoint, projection, state.direction);
    return { ...state, screenPoint, distanceAu: state.distanceKm / KM_PER_AU };
  });
  updateDrawnRadii({ scene, projection, bodies });
  return Object.fromEntries(bodies.map((body) => [body.id, body]));
}

const getOuterRadius = (body) => body.drawnRadius * DISC_STYLES[body.id].extent;

const getDrawnGap = (first, second) =>
  vec2.distance(first.screenPoint, second.screenPoint) -
  getOuterRadius(first) -
  getOuterRadius(second);

test.each([1, 2, 4, 8, 16])('keeps the Sun and Moon apart before an eclipse at %d×', (zoom) => {
  const { sun, moon } = layOutBodies(Date.parse('2026-08-12T15:30Z'), BAMBERG, zoom);
  expect(getDrawnGap(sun, moon)).toBeGreaterThan(0);
});

test('keeps the proportions of a solar eclipse while it enlarges it', () => {
  const { sun, moon } = layOutBodies(Date.parse('2027-08-02T09:39Z'), ISTANBUL, 8);
  const trueRatio =
    computeSeparationDeg(sun.direction, moon.direction) / (sun.angularDiameterDeg / 2);
  expect(sun.isEnlarged).toBe(true);
  expect(vec2.distance(sun.screenPoint, moon.screenPoint) / sun.drawnRadius).toBeCloseTo(trueRatio);
  expect(moon.drawnRadius / sun.drawnRadius).toBeCloseTo(
    moon.angularDiameterDeg / sun.angularDiameterDeg,
  );
});

test('overlaps the Moon with another disc only when the real ones overlap', () => {
  const times = fc.integer({ min: Date.UTC(1900, 0), max: Date.UTC(2100, 11) });
  fc.assert(
    fc.property(times, fc.integer({ min: 1, max: 16 }), (timeMs, zoom) => {
      const { moon, ...others } = layOutBodies(timeMs, ISTANBUL, zoom);
      for (const other of Object.values(others)) {
        const contactDeg = (moon.angularDiameterDeg + other.angularDiameterDeg) / 2;
        const areApart = computeSeparationDeg(moon.direction, other.direction) > contactDeg;
        const isInFront = vec3.dot(moon.direction, other.direction) > 0;
        if (areApart && isInFront) expect(getDrawnGap(moon, other)).toBeGreaterThan(0);
      }
    }),
    { seed: 11, numRuns: 600 },
  );
});

test.each([
  [1, 0],
  [16, 1],
])("at %d× gives Jupiter's disc opacity %d", (zoom, opacity) => {
  const { jupiter } = layOutBodies(Date.parse('2027-01-15T19:00Z'), ISTANBUL, zoom);
  expect(getDiscOpacity(jupiter)).toBe(opacity);
});

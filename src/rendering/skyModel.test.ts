import { createMovingObject } from '../../test/movingObjects';
import { LUXOR } from '../../test/observers';
import { createScene, createSceneAt, PHONE_SIZE, showScene } from '../../test/skyScenes';
import { computeSeparationDeg, toDirection } from '../astronomy/directions';
import { computeObjectPosition } from '../astronomy/objectPosition';
import { getSkyObject } from '../catalog/objects';

import { createSkyModel } from './skyModel';
import { LIVE_SKY_STYLE } from './skyStyle';

describe('locating an object', () => {
  test.each([
    'moon',
    'neptune',
    'hip-32349',
    'hip-78322',
    'constellation-Ori',
    'asterism-BigDipper',
    'dso-M31',
    'voyager-1',
    'sagittarius-a-star',
    'shower-PER',
  ])('gives the refracted direction of %s', (id) => {
    const scene = createScene();
    const expected = toDirection(
      computeObjectPosition(getSkyObject(id), scene.timeMs, scene.observer),
    );
    expect(computeSeparationDeg(showScene(scene).locate(id).direction, expected)).toBeLessThan(
      0.001,
    );
  });

  test('finds a satellite that is out of view', () => {
    const movingObjects = [createMovingObject({ azimuthDeg: 340, altitudeDeg: 10 })];
    expect(showScene(createScene({ movingObjects })).locate('satellite-ISS')).not.toBeNull();
  });

  test('does not find an unknown id', () => {
    expect(showScene(createScene()).locate('aircraft-abc123')).toBeNull();
  });

  test('does not find a spacecraft before its known path', () => {
    expect(showScene(createScene({ time: '1950-01-01T00:00:00Z' })).locate('voyager-1')).toBeNull();
  });

  test('calls a planet enlarged once it is a disc', () => {
    const isEnlargedAt = (zoom) => showScene(createScene({ zoom })).locate('jupiter').isEnlarged;
    expect([isEnlargedAt(1), isEnlargedAt(16)]).toEqual([false, true]);
  });

  test('finds nothing before the first frame', () => {
    expect(createSkyModel().findCenteredObject(null)).toBeNull();
  });
});

describe('lighting', () => {
  test('stays day under a half-eclipsed Sun', () => {
    const { frame } = showScene(createScene({ time: '2027-08-02T09:30:00Z', observer: LUXOR }));
    expect(frame.uniforms.sunObscuration).toBeGreaterThan(0.4);
    expect(frame.daylightFactor).toBeGreaterThan(0.99);
  });

  test('falls to twilight in totality', () => {
    const { frame } = showScene(createScene({ time: '2027-08-02T10:05:00Z', observer: LUXOR }));
    expect(frame.lightingSunAltitudeDeg).toBeLessThan(-6);
  });

  test('is night at noon in a picture that forces it', () => {
    const style = { ...LIVE_SKY_STYLE, forcesNight: true };
    expect(
      showScene(createScene({ time: '2027-06-21T10:00:00Z' }), style).frame.darknessFactor,
    ).toBe(1);
  });
});

describe('the gold figure', () => {
  const findGoldFigure = (overrides) =>
    showScene(createScene(overrides)).model.contents.highlightedFigure?.id;

  test('is the constellation of the centred object', () => {
    expect(findGoldFigure({ centeredObjectId: 'hip-27989' })).toBe('constellation-Ori');
  });

  test('is that of the selection while another object is centred', () => {
    expect(findGoldFigure({ centeredObjectId: 'hip-27989', selectedObjectId: 'jupiter' })).toBe(
      'constellation-Leo',
    );
  });

  test('is the asterism to which the user is guided', () => {
    expect(
      findGoldFigure({ centeredObjectId: 'hip-27989', guideTargetId: 'asterism-BigDipper' }),
    ).toBe('asterism-BigDipper');
  });
});

describe('the ground', () => {
  const getGroundOpacity = (scene) => showScene(scene).model.contents.groundOpacity;
  // Spica is about 2° below the horizon.
  const beforeSpicaRises = { time: '2027-01-15T22:20:00Z', offsetDeg: 15 };

  test('is opaque while looking up', () => {
    expect(getGroundOpacity(createSceneAt('hip-65474', beforeSpicaRises))).toBe(1);
  });

  test('turns translucent in front of the guide target', () => {
    const scene = createSceneAt('hip-65474', { ...beforeSpicaRises, guideTargetId: 'hip-65474' });
    expect(getGroundOpacity(scene)).toBe(0.45);
  });

  test('is absent over the camera', () => {
    expect(getGroundOpacity(createScene({ isOverCamera: true }))).toBe(0);
  });
});

test('draws a satellite in the frame in which the view turns to it', () => {
  const movingObjects = [createMovingObject({ azimuthDeg: 340, altitudeDeg: 30 })];
  const { model } = showScene(createScene({ movingObjects }));
  model.update(
    createScene({ movingObjects, azimuthDeg: 340, altitudeDeg: 30 }),
    PHONE_SIZE,
    LIVE_SKY_STYLE,
    0.1,
  );
  expect(model.findTappedObject(195, 390)).toBe('satellite-ISS');
});

import { readReferenceTable } from '../../../test/referenceTables';
import { createScene, showScene } from '../../../test/skyScenes';
import { getSkyObject } from '../../catalog/objects';

describe.each([1, 4, 16])('at %d×', (zoom) => {
  test.each(readReferenceTable('center-ring').cases)('the ring names $name from $town', (row) => {
    const scene = createScene({
      time: row.time,
      observer: {
        latitudeDeg: row.observer.latitude_deg,
        longitudeDeg: row.observer.longitude_deg,
        elevationM: row.observer.elevation_m,
      },
      azimuthDeg: row.azimuth_deg,
      altitudeDeg: row.altitude_deg,
      zoom,
    });
    expect(getSkyObject(showScene(scene).model.findCenteredObject(null)).name.en).toBe(row.name);
  });
});

import { searchTowns } from '../../catalog/townSearch';
import { projectToMap } from '../../rendering/mapRegion';

import { createAnchoredRegion, placeMarkers } from './townMapLayout';

const ANCHOR = { x: 144, y: 200 };
const SIZE = { width: 390, height: 360 };
const findTown = (name) => searchTowns(name)[0];

function listMarkedNames(names) {
  const region = createAnchoredRegion(findTown('İzmir'), ANCHOR, SIZE);
  return placeMarkers(names.map(findTown), region, { top: 60, bottom: 260, ring: ANCHOR }).map(
    ({ town }) => town.name,
  );
}

describe('createAnchoredRegion', () => {
  it.each(['İzmir', 'Suva', 'Longyearbyen'])('draws %s at the anchor', (name) => {
    const town = findTown(name);
    expect(projectToMap(createAnchoredRegion(town, ANCHOR, SIZE), town)).toEqual({
      x: expect.closeTo(ANCHOR.x),
      y: expect.closeTo(ANCHOR.y),
    });
  });
});

describe('placeMarkers', () => {
  it.each([
    ['is off the map', 'Tokyo'],
    ['would cover the ring', 'Manisa'],
    ['would cover an earlier marker', 'Gebze'],
  ])('omits a town that %s', (_, name) => {
    expect(listMarkedNames(['İzmit', name])).toEqual(['İzmit']);
  });
});

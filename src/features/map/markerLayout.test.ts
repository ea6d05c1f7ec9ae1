import { MAX_ZOOM } from './mapCamera';
import { layOutMarkers } from './markerLayout';

const USER = { latitudeDeg: 60, longitudeDeg: 0, townName: 'Lerwick' };

function createMarker(longitudeDeg, layer = 'darkSites') {
  return {
    id: `${layer}${longitudeDeg}`,
    layer,
    title: 'Marker',
    isProminent: layer !== 'events',
    position: { latitudeDeg: 0, longitudeDeg },
  };
}

/** At the default size, one degree is ten points. */
function createLayout(markers, worldSize = 3600) {
  return layOutMarkers(
    markers,
    { centerX: 0.5, centerY: 0.5, worldSize, width: 600, height: 600 },
    USER,
  );
}

const layOut = (markers, worldSize) => createLayout(markers, worldSize).placedMarkers;
const getClusterSizes = (placedMarkers) => placedMarkers.map(({ clusterSize }) => clusterSize);

test('clusters nearby markers of one layer', () => {
  expect(getClusterSizes(layOut([createMarker(0), createMarker(2), createMarker(10)]))).toEqual([
    2, 1,
  ]);
});

test('keeps markers of different layers apart', () => {
  expect(getClusterSizes(layOut([createMarker(0, 'station'), createMarker(2)]))).toEqual([1, 1]);
});

test('opens every cluster at the closest zoom', () => {
  expect(getClusterSizes(layOut([createMarker(0), createMarker(0.01)], 2 ** MAX_ZOOM))).toEqual([
    1, 1,
  ]);
});

test('leaves out an eclipse marker that would touch another marker', () => {
  expect(layOut([createMarker(0), createMarker(1, 'events')])).toHaveLength(1);
});

test('leaves out markers beyond the frame', () => {
  expect(layOut([createMarker(40)])).toEqual([]);
});

test('turns a label away from a neighbouring marker', () => {
  expect(layOut([createMarker(-10), createMarker(-5)]).map(({ labelSide }) => labelSide)).toEqual([
    'left',
    'right',
  ]);
});

test('leaves out an eclipse marker rather than the label of the station', () => {
  expect(layOut([createMarker(-10, 'station'), createMarker(-4, 'events')])).toMatchObject([
    { labelSide: 'right' },
  ]);
});

test.each([
  [-5, false],
  [5, true],
])(
  'beside a marker at -10° with its label to the right, the area at %d° is free: %p',
  (longitudeDeg, expected) => {
    const { isAreaFree } = createLayout([createMarker(-10)]);
    expect(isAreaFree({ latitudeDeg: 0, longitudeDeg }, { width: 20, height: 20 })).toBe(expected);
  },
);

import { lookAtObject, selectObject, setTimeTravel, startGuidance, useSkyStore } from './skyStore';

const YEAR_1950 = { timeMs: Date.UTC(1950, 0) };

beforeEach(() => useSkyStore.setState(useSkyStore.getInitialState()));

test('guidance to a spacecraft ends on a sky from before its launch', () => {
  startGuidance('voyager-1');
  setTimeTravel(YEAR_1950);
  expect(useSkyStore.getState().guideTargetId).toBeNull();
});

test('a spacecraft is deselected on a sky from before its launch', () => {
  selectObject('voyager-1');
  setTimeTravel(YEAR_1950);
  expect(useSkyStore.getState().selectedObjectId).toBeNull();
});

test('guidance to a planet continues on a historical sky', () => {
  startGuidance('jupiter');
  setTimeTravel(YEAR_1950);
  expect(useSkyStore.getState().guideTargetId).toBe('jupiter');
});

test('a found target must be found again on the sky of another moment', () => {
  useSkyStore.setState({ guideTargetId: 'jupiter', isGuideTargetFound: true });
  setTimeTravel(YEAR_1950);
  expect(useSkyStore.getState().isGuideTargetFound).toBe(false);
});

test('turning the view to an object ends the guidance to another', () => {
  startGuidance('jupiter');
  lookAtObject('sun');
  expect(useSkyStore.getState().guideTargetId).toBeNull();
});

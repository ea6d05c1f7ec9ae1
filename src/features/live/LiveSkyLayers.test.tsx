import { act, screen } from '@testing-library/react-native';

import { createLivePhone } from '../../../test/livePhone';
import { OVERHEAD_AIRCRAFT } from '../../../test/liveSamples';
import { DAY_MS, MINUTE_MS } from '../../astronomy/units';
import { showToast } from '../../components/ToastHost';
import { setFollowedFlight, useLiveObjectsStore } from '../../state/liveObjectsStore';
import { updateSettings } from '../../state/settingsStore';
import { setTimeTravel, startGuidance, useSkyStore } from '../../state/skyStore';

import { LiveSkyLayers } from './LiveSkyLayers';

jest.mock('../../components/ToastHost', () => ({ showToast: jest.fn() }));
jest.useFakeTimers();

const PLANE_ID = `aircraft-${OVERHEAD_AIRCRAFT.hex}`;
const STATION_ID = 'satellite-25544';
const PLANES_TTL_MS = 15_000;

let phone;

const listObjectIds = () => useLiveObjectsStore.getState().movingObjects.map(({ id }) => id);

beforeEach(async () => {
  jest.clearAllMocks();
  phone = await createLivePhone();
});

test('makes no request while live is off', async () => {
  updateSettings({ liveOn: false });
  await phone.render(<LiveSkyLayers />);
  expect(phone.fetchLive).not.toHaveBeenCalled();
});

describe('a layer without data', () => {
  beforeEach(async () => {
    phone.liveData.planes = undefined;
    await phone.render(<LiveSkyLayers />);
  });

  test('is hidden with a note', () => {
    expect(listObjectIds()).toEqual([STATION_ID]);
    expect(screen.getByText('Hidden, no live data: Planes')).toBeOnTheScreen();
  });

  test('appears as soon as the connection returns', async () => {
    phone.liveData.planes = { aircraft: [OVERHEAD_AIRCRAFT] };
    await phone.reconnect();
    expect(listObjectIds()).toContain(PLANE_ID);
  });
});

describe('with data', () => {
  beforeEach(() => phone.render(<LiveSkyLayers />));

  test.each([
    [PLANES_TTL_MS - 1, 0],
    [PLANES_TTL_MS, 1],
  ])('after %d ms, %d requests for planes follow', async (elapsedMs, expectedCount) => {
    phone.fetchLive.mockClear();
    await phone.advanceClock(elapsedMs);
    expect(phone.fetchLive).toHaveBeenCalledTimes(expectedCount);
  });

  test('planes past their TTL stay, with their "as of" time', async () => {
    phone.liveData.planes = undefined;
    await phone.advanceClock(MINUTE_MS);
    expect(listObjectIds()).toContain(PLANE_ID);
    expect(screen.getByText('Planes as of 06:00')).toBeOnTheScreen();
  });

  test('a plane leaves the sky five minutes after its last report', async () => {
    phone.liveData.planes = undefined;
    await phone.advanceClock(6 * MINUTE_MS);
    expect(listObjectIds()).toEqual([STATION_ID]);
  });

  test('satellites with elements older than seven days are hidden with a note', async () => {
    await phone.advanceClock(7 * DAY_MS + MINUTE_MS);
    expect(listObjectIds()).not.toContain(STATION_ID);
    expect(screen.getByText('Hidden, no live data: Satellites')).toBeOnTheScreen();
  });

  test('a followed flight stays after it has left the nearby planes', async () => {
    act(() => setFollowedFlight(OVERHEAD_AIRCRAFT));
    phone.liveData.planes = { aircraft: [] };
    phone.liveData.flights = { aircraft: OVERHEAD_AIRCRAFT };
    await phone.advanceClock(PLANES_TTL_MS);
    expect(listObjectIds()).toContain(PLANE_ID);
  });

  test('guidance to a plane that leaves the data ends with a message', async () => {
    act(() => startGuidance(PLANE_ID));
    phone.liveData.planes = { aircraft: [] };
    await phone.advanceClock(PLANES_TTL_MS);
    expect(useSkyStore.getState().guideTargetId).toBeNull();
    expect(showToast).toHaveBeenCalledWith('info', 'THY7QX is out of sight');
  });

  describe.each([
    ['switching live off', () => updateSettings({ liveOn: false })],
    ['showing a historical sky', () => setTimeTravel({ timeMs: 0 })],
  ])('%s', (_action, leaveLiveSky) => {
    test('empties the sky', () => {
      act(leaveLiveSky);
      expect(listObjectIds()).toEqual([]);
    });

    test('ends guidance to a plane without a message', () => {
      act(() => startGuidance(PLANE_ID));
      act(leaveLiveSky);
      expect(useSkyStore.getState().guideTargetId).toBeNull();
      expect(showToast).not.toHaveBeenCalled();
    });
  });
});

import { randomUUID } from 'node:crypto';

import { act, fireEvent, screen } from '@testing-library/react-native';

import { openMemoryStorage } from '../../../test/memoryDatabase';
import { createMovingObject } from '../../../test/movingObjects';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { createScene, createSceneAt, showScene } from '../../../test/skyScenes';
import { createSiteFromTown } from '../../astronomy/townSite';
import { getTown } from '../../catalog/towns';
import { useLiveObjectsStore } from '../../state/liveObjectsStore';
import { updateSettings } from '../../state/settingsStore';
import { useSiteStore } from '../../state/siteStore';
import { publishSkyFrame } from '../../state/skyFrames';
import { setTimeTravel, useSkyStore } from '../../state/skyStore';
import { listSightings } from '../../storage/sightingRepository';

import { GuideCard } from './GuideCard';

// Pictures need a GL context.
jest.mock('../pictures', () => ({ ObjectPicture: () => null }));

const SIRIUS = 'hip-32349';
const NOON = '2027-05-09T10:00:00Z';

let storage;
let ping;

/** Renders the card and holds `scene` for a second. */
async function guideTo(targetId, scene = createSceneAt(targetId)) {
  renderWithProviders(<GuideCard targetId={targetId} />, {
    storage,
    services: {
      clock: { getTimeMs: () => scene.timeMs },
      system: { createUuid: randomUUID },
      audio: { loadEffect: () => ping },
    },
  });
  publishSkyFrame(scene, showScene(scene).model);
  await advanceTime(1000);
}

const advanceTime = (durationMs) => act(() => jest.advanceTimersByTimeAsync(durationMs));

async function listSightedIds() {
  const reading = listSightings(storage, 2027, 10);
  await advanceTime(100);
  return (await reading).map(({ objectId }) => objectId);
}

beforeEach(async () => {
  storage = await openMemoryStorage();
  ping = { play: jest.fn(), release: jest.fn() };
  useSiteStore.setState({ site: createSiteFromTown(getTown(745044)) });
  useSkyStore.setState(useSkyStore.getInitialState());
  updateSettings({ sounds: false });
  jest.useFakeTimers();
});

afterEach(() => jest.useRealTimers());

describe('on the way to a target', () => {
  it('says which way to turn', async () => {
    await guideTo('jupiter', createScene({ azimuthDeg: 180, altitudeDeg: 20 }));
    expect(screen.getByTestId('guide-instruction')).toHaveTextContent('Turn left to Jupiter');
  });

  it('pings with sky sounds on', async () => {
    updateSettings({ sounds: true });
    await guideTo('jupiter', createScene());
    await advanceTime(1200);
    expect(ping.play).toHaveBeenCalled();
  });

  it('warns against looking at the Sun', async () => {
    await guideTo('sun', createScene({ time: NOON, azimuthDeg: 0 }));
    expect(screen.getByText(/^Never look at the Sun/)).toBeOnTheScreen();
  });

  it('marks the position of a plane as estimated', async () => {
    const plane = createMovingObject({ kind: 'aircraft', azimuthDeg: 20, altitudeDeg: 40 });
    useLiveObjectsStore.setState({ movingObjects: [plane] });
    await guideTo(plane.id, createScene({ movingObjects: [plane] }));
    expect(screen.getByLabelText(/^Look north.*estimated/)).toBeOnTheScreen();
  });
});

describe('a target below the horizon', () => {
  it('shows when it rises', async () => {
    await guideTo('hip-80763');
    expect(screen.getByTestId('guide-rise-time')).toHaveTextContent(/Rises at 05:\d\d/);
  });

  it('offers its sheet, since it cannot be found', async () => {
    await guideTo('constellation-Cru');
    fireEvent.press(screen.getByText('Tell me more'));
    expect(useSkyStore.getState().selectedObjectId).toBe('constellation-Cru');
  });
});

describe('a target that the phone points at', () => {
  it('tells how many of its photons arrived', async () => {
    await guideTo(SIRIUS);
    expect(screen.getByTestId('guide-photons')).toHaveTextContent(/1\.4 million/);
  });

  it('is stored as a sighting', async () => {
    await guideTo(SIRIUS);
    expect(await listSightedIds()).toEqual([SIRIUS]);
  });
});

describe('a target that is dragged into the ring', () => {
  beforeEach(() => useSkyStore.setState({ isFollowingSensors: false }));

  it('says where to look instead of counting photons', async () => {
    await guideTo(SIRIUS);
    expect(screen.getByTestId('guide-on-screen')).toHaveTextContent(/real sky.*Look south-east/);
  });

  it('is not a sighting', async () => {
    await guideTo(SIRIUS);
    expect(await listSightedIds()).toEqual([]);
  });

  it('is one sighting once the user confirms it, even with a double tap', async () => {
    await guideTo(SIRIUS);
    const button = screen.getByText('I can see it');
    await act(async () => {
      fireEvent.press(button);
      fireEvent.press(button);
    });
    expect(await listSightedIds()).toEqual([SIRIUS]);
  });

  it.each([
    ['near the Sun', 'mercury', NOON],
    ['invisible', 'hubble-deep-field', undefined],
  ])('cannot be confirmed if it is %s', async (_, targetId, time) => {
    await guideTo(targetId, createSceneAt(targetId, { time }));
    expect(screen.getByTestId('guide-on-screen')).not.toHaveTextContent(/I can see it/);
  });
});

it('does not count a target in the sky of another moment as found', async () => {
  const time = '1990-01-15T20:00:00Z';
  setTimeTravel({ timeMs: Date.parse(time) });
  await guideTo(SIRIUS, createSceneAt(SIRIUS, { time }));
  expect(screen.getByTestId('guide-on-screen')).not.toHaveTextContent(/photons|I can see it/);
});

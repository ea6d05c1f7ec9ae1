import { fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Image } from 'expo-image';

import { createMemoryFiles } from '../../../test/memoryFiles';
import { ISTANBUL } from '../../../test/observers';
import { renderWithProviders } from '../../../test/renderWithProviders';

import { openPictureFiles } from './pictureFiles';
import { createChartRequest } from './pictureRequests';

import { deleteCharts, ObjectPicture, SkyChart, SkyPicture } from '.';

const MOMENT = { timeMs: Date.parse('2027-01-15T19:00Z'), observer: ISTANBUL };
const FRAMING = { view: { azimuthDeg: 180, altitudeDeg: 30, zoom: 1 }, width: 360, height: 640 };

beforeEach(() => jest.useFakeTimers({ doNotFake: ['queueMicrotask', 'nextTick'] }));
afterEach(() => jest.useRealTimers());

/** Services whose GL context cannot be created. With `isCached`, every picture is already a file. */
function createServices({ isCached = false } = {}) {
  const files = createMemoryFiles();
  if (isCached) files.cache.findUri = async (path) => `file:///${path}`;
  return {
    files,
    system: { appVersion: '1.0.0' },
    offscreenGl: { createContext: jest.fn().mockRejectedValue(new Error('No GL context')) },
  };
}

test('calls onReady only after the image has loaded', async () => {
  const onReady = jest.fn();
  const services = createServices({ isCached: true });
  renderWithProviders(<SkyPicture {...MOMENT} {...FRAMING} onReady={onReady} />, { services });
  const image = await waitFor(() => screen.UNSAFE_getByType(Image));
  expect(onReady).not.toHaveBeenCalled();
  fireEvent(image, 'load');
  expect(onReady).toHaveBeenCalledTimes(1);
});

test('calls onError when the picture cannot be rendered', async () => {
  const onError = jest.fn();
  const services = createServices();
  renderWithProviders(<SkyChart {...MOMENT} size={160} onError={onError} />, { services });
  await waitFor(() => expect(onError).toHaveBeenCalledTimes(1));
});

test('says that a sky picture could not be drawn', async () => {
  renderWithProviders(<SkyPicture {...MOMENT} {...FRAMING} />, { services: createServices() });
  expect(await screen.findByText('The picture could not be drawn.')).toBeTruthy();
});

test('deletes the chart that an earlier launch kept for a sky', async () => {
  const services = createServices();
  const request = createChartRequest(100, { ...MOMENT, pixelRatio: 2, isNightVision: false }, true);
  services.files.contents.set('snapshot', Buffer.from('pixels'));
  const uri = await openPictureFiles(services.files.cache, '1.0.0').addFile(request, 'snapshot');
  deleteCharts(services, MOMENT.timeMs, MOMENT.observer);
  await waitFor(() => expect(services.files.contents.has(uri)).toBe(false));
});

test('writes the compass letters of a chart in Turkish', async () => {
  const options = { services: createServices(), language: 'tr' };
  renderWithProviders(<SkyChart {...MOMENT} size={340} showsCompass />, options);
  expect(await screen.findAllByText(/^[KDGB]$/)).toHaveLength(4);
});

test.each([
  'hip-32349',
  'constellation-Ori',
  'asterism-BigDipper',
  'dso-M13',
  'shower-PER',
  'voyager-1',
  'satellite-25544',
  'aircraft-4baa8f',
  'unknown',
])('draws %s without the GL renderer', (objectId) => {
  renderWithProviders(<ObjectPicture objectId={objectId} size={44} {...MOMENT} />);
  expect(screen.root.findAllByType('RNSVGPath').length).toBeGreaterThan(0);
});

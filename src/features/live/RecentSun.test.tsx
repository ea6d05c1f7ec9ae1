import { screen } from '@testing-library/react-native';

import { createLivePhone } from '../../../test/livePhone';
import { SAMPLE_TIME_MS } from '../../../test/liveSamples';
import { ISTANBUL, TROMSO } from '../../../test/observers';

import { RecentSun } from './RecentSun';

jest.useFakeTimers();

const SUN = { instrument: 'SDO', wavelengthNm: 17.1, jpegBase64: 'AAAA' };

async function renderStorm(observer, sun) {
  const phone = await createLivePhone(observer);
  phone.liveData.sun = sun;
  phone.liveData.kp = { intervals: [{ startMs: SAMPLE_TIME_MS, kp: 6, kind: 'observed' }] };
  await phone.render(<RecentSun />);
}

const listSectionIds = () =>
  screen
    .getAllByTestId(/^(sun-picture|geomagnetic-activity|live-unavailable)$/)
    .map(({ props }) => props.testID);

test('leads with the picture where the storm brings no aurora', async () => {
  await renderStorm(ISTANBUL, SUN);
  expect(listSectionIds()).toEqual(['sun-picture', 'geomagnetic-activity']);
});

test('leads with Kp while the aurora is possible', async () => {
  await renderStorm(TROMSO, SUN);
  expect(listSectionIds()).toEqual(['geomagnetic-activity', 'sun-picture']);
});

test('shows Kp when the picture is unavailable', async () => {
  await renderStorm(ISTANBUL, undefined);
  expect(listSectionIds()).toEqual(['live-unavailable', 'geomagnetic-activity']);
});

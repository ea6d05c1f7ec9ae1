import { fireEvent, screen } from '@testing-library/react-native';

import { createLivePhone } from '../../../test/livePhone';
import { STATION_ELEMENTS } from '../../../test/liveSamples';
import { NORTH_POLE } from '../../../test/observers';
import { DAY_MS, MINUTE_MS } from '../../astronomy/units';
import { updateSettings } from '../../state/settingsStore';

import { PassStrip } from './PassStrip';
import { StationPasses } from './StationPasses';

jest.useFakeTimers();

describe.each([
  ['the passes screen', <StationPasses key="screen" />],
  ['the strip above the events', <PassStrip key="strip" />],
])('%s', (_name, element) => {
  async function renderWithElementAge(ageMs) {
    const phone = await createLivePhone();
    phone.clock.timeMs = STATION_ELEMENTS.epochMs + ageMs;
    await phone.render(element);
  }

  test('has no note on elements that are three days old', async () => {
    await renderWithElementAge(3 * DAY_MS);
    expect(screen.getByTestId('live-note')).toBeOnTheScreen();
    expect(screen.queryByTestId('element-age-note')).toBeNull();
  });

  test('has a note on older elements', async () => {
    await renderWithElementAge(3 * DAY_MS + MINUTE_MS);
    expect(screen.getByTestId('element-age-note')).toBeOnTheScreen();
  });

  test('predicts nothing from elements older than seven days', async () => {
    await renderWithElementAge(7 * DAY_MS + MINUTE_MS);
    expect(screen.getByText(/No live data/i)).toBeOnTheScreen();
  });
});

test('marks the date and time of elements that could not be refreshed', async () => {
  const phone = await createLivePhone();
  await phone.render(<StationPasses />);
  phone.liveData.satellites = undefined;
  await phone.advanceClock(DAY_MS);
  expect(screen.getByTestId('live-stale-note')).toHaveTextContent(/Test · as of 10 Jan 06:00/);
});

test('says that there are no passes at the pole', async () => {
  const phone = await createLivePhone(NORTH_POLE);
  await phone.render(<StationPasses />);
  expect(screen.getByTestId('passes-empty')).toBeOnTheScreen();
});

test('loads the passes once live is turned on from the screen', async () => {
  const phone = await createLivePhone();
  updateSettings({ liveOn: false });
  await phone.render(<StationPasses />);
  fireEvent.press(screen.getByTestId('live-turn-on'));
  await phone.advanceClock(0);
  expect(screen.getByTestId('pass-card')).toBeOnTheScreen();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { createLivePhone } from '../../../test/livePhone';
import { ISTANBUL, NORTH_POLE, SOUTH_POLE, SYDNEY, TROMSO } from '../../../test/observers';

import { DarkSkyFinder } from './DarkSkyFinder';

jest.useFakeTimers();

const NAMIB_DESERT = { latitudeDeg: -25, longitudeDeg: 16, elevationM: 0 };
const DATE_LINE = { latitudeDeg: 0, longitudeDeg: 180, elevationM: 0 };

async function renderFinder(observer, time = '2027-01-15T19:00Z') {
  const phone = await createLivePhone(observer);
  phone.clock.timeMs = Date.parse(time);
  await phone.render(<DarkSkyFinder />);
  return phone;
}

test('makes no request, even with live on', async () => {
  const phone = await renderFinder(ISTANBUL);
  expect(phone.fetchLive).not.toHaveBeenCalled();
});

test('gives coordinates that can be copied to a map app', async () => {
  await renderFinder(SYDNEY);
  expect(screen.getByTestId('destination-coordinates')).toHaveTextContent(
    /^3\d\.\d\d°S 15\d\.\d\d°E$/,
  );
});

test.each([
  ['in a desert', NAMIB_DESERT],
  ['at sea', DATE_LINE],
])('suggests no journey under a dark sky %s', async (_name, observer) => {
  await renderFinder(observer);
  expect(screen.getByText('You are already under a dark sky')).toBeOnTheScreen();
  expect(screen.queryByTestId('dark-sky-course')).toBeNull();
});

test('says that there are no dark nights under the midnight Sun', async () => {
  await renderFinder(TROMSO, '2027-06-21T12:00Z');
  expect(screen.getByTestId('no-moonless-nights')).toBeOnTheScreen();
});

test.each([NORTH_POLE, SOUTH_POLE, DATE_LINE])(
  'shows finite figures at $latitudeDeg°, $longitudeDeg°',
  async (observer) => {
    await renderFinder(observer);
    expect(screen.getByTestId('nearest-dark-area')).toBeOnTheScreen();
    expect(screen.queryByText(/NaN|Infinity|∞|undefined/)).toBeNull();
  },
);

test('lists more sites on request', async () => {
  await renderFinder(ISTANBUL);
  fireEvent.press(screen.getByTestId('more-dark-sites'));
  expect(screen.getAllByTestId('dark-site-row')).toHaveLength(24);
});

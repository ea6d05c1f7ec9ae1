import { fireEvent, screen } from '@testing-library/react-native';

import { ISTANBUL } from '../../../test/observers';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { runToCompletion } from '../../astronomy/slices';
import { planTonight } from '../../astronomy/tonight/tonightPlan';
import { HOUR_MS, MINUTE_MS } from '../../astronomy/units';
import { useSkyStore } from '../../state/skyStore';

import { BestSightCard } from './BestSightCard';

// Pictures need a GL context.
jest.mock('../pictures', () => ({ ObjectPicture: () => null }));

const site = { ...ISTANBUL, townId: 745044, townName: 'İstanbul', timeZone: 'Europe/Istanbul' };
const nowMs = Date.parse('2027-01-15T19:00Z');

function renderCard(liveInputs = {}) {
  const input = {
    nowMs,
    observer: site,
    skyDarkness: 'suburb',
    cloudForecast: null,
    stationPasses: [],
    ...liveInputs,
  };
  renderWithProviders(
    <BestSightCard plan={runToCompletion(planTonight(input))} nowMs={nowMs} site={site} />,
  );
}

test('gives the altitude and azimuth of the best sight', () => {
  renderCard();
  expect(screen.getByTestId('tonight-position')).toHaveTextContent('18° up, azimuth 86°');
});

test('starts guidance to the best sight', () => {
  renderCard();
  fireEvent.press(screen.getByText('Guide me to Jupiter'));
  expect(useSkyStore.getState().guideTargetId).toBe('jupiter');
});

test('says that it is overcast under total cloud', () => {
  const cloudForecast = Array.from({ length: 12 }, (_, index) => ({
    timeMs: nowMs + index * HOUR_MS,
    cloudFraction: 1,
  }));
  renderCard({ cloudForecast });
  expect(screen.getByText(/forecast is overcast/)).toBeOnTheScreen();
});

test('says when and where a station pass peaks', () => {
  const peak = {
    timeMs: nowMs + 34 * MINUTE_MS,
    azimuthDeg: 225,
    altitudeDeg: 70,
    magnitude: -3.5,
  };
  renderCard({
    stationPasses: [
      {
        objectId: 'satellite-25544',
        startMs: peak.timeMs - 3 * MINUTE_MS,
        endMs: peak.timeMs + 3 * MINUTE_MS,
        peak,
      },
    ],
  });
  expect(screen.getByText('Look south-west, high up, at 22:34')).toBeOnTheScreen();
});

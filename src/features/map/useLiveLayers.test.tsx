import { screen } from '@testing-library/react-native';
import { Text } from 'react-native';

import { createLivePhone } from '../../../test/livePhone';
import { SAMPLE_TIME_MS, STATION_ELEMENTS } from '../../../test/liveSamples';
import { ISTANBUL } from '../../../test/observers';
import { findVisiblePasses } from '../../astronomy/satellites/visiblePasses';
import { runToCompletion } from '../../astronomy/slices';
import { MINUTE_MS } from '../../astronomy/units';

import { useLiveLayers } from './useLiveLayers';

jest.useFakeTimers();

function StationSubtitle() {
  return <Text>{useLiveLayers(['station']).markers[0]?.subtitle}</Text>;
}

test.each([
  [-91 * MINUTE_MS, /^Where it is now$/],
  [-7 * MINUTE_MS, /^In your sky at \d\d:\d\d$/],
  [15_000, /^Crossing the sky now$/],
])('%d ms from the start of a pass, the station is labelled %p', async (offsetMs, expected) => {
  const [pass] = runToCompletion(findVisiblePasses(STATION_ELEMENTS, ISTANBUL, SAMPLE_TIME_MS));
  const phone = await createLivePhone();
  phone.clock.timeMs = pass.startMs + offsetMs;
  await phone.render(<StationSubtitle />);
  expect(screen.getByText(expected)).toBeOnTheScreen();
});

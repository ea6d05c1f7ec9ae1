import { screen } from '@testing-library/react-native';

import { createLivePhone } from '../../../test/livePhone';
import { MINUTE_MS } from '../../astronomy/units';

import { LayerNotes } from './LayerNotes';
import { useLiveLayers } from './useLiveLayers';

jest.useFakeTimers();

function PlanesNote() {
  return <LayerNotes live={useLiveLayers(['planes'])} />;
}

test('says that there are no planes when a fresh reply has none', async () => {
  const phone = await createLivePhone();
  phone.liveData.planes = { aircraft: [] };
  await phone.render(<PlanesNote />);
  expect(screen.getByText('No planes reported near you')).toBeOnTheScreen();
});

test('keeps the "as of" time when every report has expired offline', async () => {
  const phone = await createLivePhone();
  await phone.render(<PlanesNote />);
  phone.liveData.planes = undefined;
  await phone.advanceClock(10 * MINUTE_MS);
  expect(screen.getByTestId('live-stale-note')).toHaveTextContent(/as of 06:00/);
});

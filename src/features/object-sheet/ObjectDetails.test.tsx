import { fireEvent, screen } from '@testing-library/react-native';

import { ISTANBUL } from '../../../test/observers';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { getSkyObject } from '../../catalog/objects';
import { useSiteStore } from '../../state/siteStore';
import { setTimeTravel, useSkyStore } from '../../state/skyStore';

import { ObjectDetails } from './ObjectDetails';
import { useObjectView } from './useObjectView';

// Pictures need GL, and live details need storage.
jest.mock('../pictures', () => ({ ObjectPicture: () => null }));
jest.mock('../live', () => ({ LiveObjectDetails: () => null }));

const links = { openUrl: jest.fn(async () => undefined) };

function Details({ target }) {
  return <ObjectDetails view={useObjectView(target)} />;
}

function renderDetails(target, time = '2027-01-15T19:00Z') {
  renderWithProviders(<Details target={target} />, {
    services: { clock: { getTimeMs: () => Date.parse(time) }, links },
  });
}

beforeEach(() => {
  useSiteStore.setState({
    site: { ...ISTANBUL, townId: 745044, townName: 'İstanbul', timeZone: 'Europe/Istanbul' },
  });
  useSkyStore.setState(useSkyStore.getInitialState());
});

test('says that no light arrives from below the horizon', () => {
  renderDetails(getSkyObject('venus'));
  expect(screen.getByText(/none of its light reaches you/)).toBeOnTheScreen();
});

test('warns about a planet near the Sun by day', () => {
  renderDetails(getSkyObject('mercury'), '2027-01-15T10:00Z');
  expect(screen.getByText(/close to the Sun/)).toBeOnTheScreen();
});

test('does not offer to align on a planet near the Sun', () => {
  renderDetails(getSkyObject('mercury'), '2027-01-15T10:00Z');
  expect(screen.queryByTestId('object-align')).toBeNull();
});

test('asks the sky view to align on a bright object', () => {
  renderDetails(getSkyObject('jupiter'));
  fireEvent.press(screen.getByTestId('object-align'));
  expect(useSkyStore.getState().viewCommand).toEqual({ kind: 'alignOn', objectId: 'jupiter' });
});

test('does not offer to align on a historical sky', () => {
  setTimeTravel({ timeMs: Date.parse('1990-01-15T20:00Z') });
  renderDetails(getSkyObject('hip-32349'));
  expect(screen.queryByTestId('object-align')).toBeNull();
});

test('explains that a moon behind Jupiter or in its shadow cannot be seen', () => {
  renderDetails(getSkyObject('io'), '2027-01-17T06:00Z');
  expect(screen.getByText(/behind Jupiter or in its shadow/)).toBeOnTheScreen();
});

test('opens the source of the fact', () => {
  renderDetails(getSkyObject('europa'));
  fireEvent.press(screen.getByRole('link'));
  expect(links.openUrl).toHaveBeenCalledWith(expect.stringContaining('science.nasa.gov'));
});

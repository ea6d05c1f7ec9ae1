import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';
import { Keyboard, Text } from 'react-native';

import { createLocationProvider } from '../../../test/locationProvider';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { ConfirmationHost } from '../../components/ConfirmationHost';
import { DEFAULT_SETTINGS, updateSettings, useSettings } from '../../state/settingsStore';
import { useSite, useSiteStore } from '../../state/siteStore';

import { LocationGate } from './LocationGate';
import { SitePicker } from './SitePicker';

const DENIED = { requestPermission: async () => false };

function SiteName() {
  return <Text>Sky over {useSite().townName}</Text>;
}

function renderGate(overrides = {}, children = <SiteName />) {
  const location = createLocationProvider(overrides);
  const system = { getTimeZone: () => 'Europe/Istanbul', openSettings: async () => undefined };
  renderWithProviders(
    <>
      <LocationGate>{children}</LocationGate>
      <ConfirmationHost />
    </>,
    { services: { location, system } },
  );
  return location;
}

beforeEach(() => {
  useSiteStore.setState(useSiteStore.getInitialState());
  useSettings.setState(DEFAULT_SETTINGS);
});

describe('with location denied', () => {
  it('suggests towns of the time zone but selects none', async () => {
    renderGate(DENIED);
    expect(await screen.findByRole('radio', { name: /^Ankara/ })).not.toBeChecked();
    expect(screen.getByTestId('town-confirm')).toBeDisabled();
  });

  it('shows the sky of the town that the user picks', async () => {
    renderGate(DENIED);
    fireEvent.changeText(await screen.findByTestId('town-input'), 'iz');
    fireEvent.press(screen.getByRole('radio', { name: /^İzmit, Kocaeli, Türkiye, 22:00/ }));
    fireEvent.press(screen.getByText('Show the sky over İzmit'));
    expect(screen.getByText('Sky over İzmit')).toBeOnTheScreen();
  });

  it('says what to try when no town matches', async () => {
    renderGate(DENIED);
    fireEvent.changeText(await screen.findByTestId('town-input'), '🌌');
    expect(screen.getByText(/No town by that name/)).toBeOnTheScreen();
  });

  it('gives the room of the titles to the results while the keyboard is open', async () => {
    const addListener = jest.spyOn(Keyboard, 'addListener');
    renderGate(DENIED);
    await screen.findByText('Where are you looking up from?');
    act(() =>
      addListener.mock.calls
        .filter(([event]) => event === 'keyboardDidShow')
        .forEach(([, listener]) => listener({})),
    );
    expect(screen.queryByText('Where are you looking up from?')).toBeNull();
  });

  it('shows the sky once permission is granted in the system settings', async () => {
    renderGate(DENIED);
    fireEvent.press(await screen.findByText('Allow location in Settings'));
    expect(await screen.findByText('Sky over Üsküdar')).toBeOnTheScreen();
  });
});

describe('with location unavailable', () => {
  it('explains a failed retry and keeps the typed text', async () => {
    renderGate({ getCurrentPosition: () => Promise.reject(new Error('off')) });
    fireEvent.changeText(await screen.findByTestId('town-input'), 'bod');
    fireEvent.press(screen.getByText('Use my position'));
    await screen.findByText(/Your position could not be found/);
    expect(screen.getByTestId('town-input')).toHaveDisplayValue('bod');
  });
});

describe('with a fix', () => {
  it('keeps following the phone when the user confirms the town they are in', async () => {
    renderGate({}, <SitePicker />);
    fireEvent.press(await screen.findByText('Show the sky over Üsküdar'));
    expect(useSettings.getState().manualTownId).toBeNull();
  });
});

describe('the place name', () => {
  it('is not looked up while live data is off', async () => {
    const location = renderGate();
    await screen.findByText('Sky over Üsküdar');
    expect(location.lookUpPlaceName).not.toHaveBeenCalled();
  });

  it('is looked up once, from coordinates rounded to 0.01°, while live data is on', async () => {
    updateSettings({ liveOn: true });
    const location = renderGate();
    await waitFor(() => expect(useSiteStore.getState().placeName).toBe('Kadıköy'));
    expect(location.lookUpPlaceName.mock.calls).toEqual([
      [{ latitudeDeg: 40.99, longitudeDeg: 29.03 }],
    ]);
  });

  it('does not replace the bundled town, which is what gets shared', async () => {
    updateSettings({ liveOn: true });
    renderGate();
    await waitFor(() => expect(useSiteStore.getState().placeName).toBe('Kadıköy'));
    expect(useSiteStore.getState().site.townName).toBe('Üsküdar');
  });

  it('is looked up on request after the user has read what is sent', async () => {
    renderGate({}, <SitePicker />);
    fireEvent.press(await screen.findByTestId('look-up-place-name'));
    await screen.findByText(/rounded to about 1 km/);
    fireEvent.press(screen.getByText('Look it up'));
    expect(await screen.findByText(/^Near Kadıköy/)).toBeOnTheScreen();
  });

  it('is not looked up when the user cancels', async () => {
    const location = renderGate({}, <SitePicker />);
    fireEvent.press(await screen.findByTestId('look-up-place-name'));
    await act(async () => fireEvent.press(screen.getByText('Cancel')));
    expect(location.lookUpPlaceName).not.toHaveBeenCalled();
  });

  it('offers the town list when the look-up fails', async () => {
    renderGate({ lookUpPlaceName: () => Promise.reject(new Error('offline')) }, <SitePicker />);
    fireEvent.press(await screen.findByTestId('look-up-place-name'));
    fireEvent.press(screen.getByText('Look it up'));
    expect(await screen.findByText(/You can choose a town instead/)).toBeOnTheScreen();
  });
});

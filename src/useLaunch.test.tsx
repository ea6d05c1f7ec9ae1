import { act, renderHook, waitFor } from '@testing-library/react-native';

import { useLaunch } from './useLaunch';

jest.mock('expo-font', () => ({ loadAsync: async () => undefined }));
jest.mock('./theme/fonts', () => ({ fontFiles: {} }));
jest.mock('./state/storedState', () => ({ loadStoredState: async () => ({}) }));

async function launchInBackground() {
  const appState = { isActive: jest.fn(() => false), subscribe: jest.fn(() => jest.fn()) };
  const services = { appState, system: { hideSplashScreen: jest.fn() } };
  const { result } = renderHook(() => useLaunch(services));
  await act(() => new Promise((resolve) => setTimeout(resolve)));
  return { appState, result };
}

test('keeps loading while the app is in the background', async () => {
  const { result } = await launchInBackground();
  expect(result.current.status).toBe('loading');
});

test('finishes a background launch once the app becomes active', async () => {
  const { appState, result } = await launchInBackground();
  appState.isActive.mockReturnValue(true);
  appState.subscribe.mock.calls.forEach(([listener]) => listener());
  await waitFor(() => expect(result.current.status).toBe('ready'));
});

import { NavigationContainer } from '@react-navigation/native';
import { render } from '@testing-library/react-native';
import type { ReactElement } from 'react';
import { SafeAreaProvider } from 'react-native-safe-area-context';

import { i18n } from '../src/i18n';
import type { Services } from '../src/services/services';
import { ServicesContext, StorageContext } from '../src/state/servicesContext';
import type { Storage } from '../src/storage/storage';

const METRICS = {
  frame: { x: 0, y: 0, width: 390, height: 844 },
  insets: { top: 47, left: 0, right: 0, bottom: 34 },
};

interface Options {
  /** The services that the component uses, besides a fixed clock, haptics and the app state. */
  services?: Partial<Services>;
  storage?: Storage;
  language?: string;
}

export function renderWithProviders(element: ReactElement, options: Options = {}) {
  void i18n.changeLanguage(options.language ?? 'en');
  const services = {
    clock: { getTimeMs: () => Date.parse('2027-01-15T19:00:00Z') },
    haptics: { play: jest.fn() },
    appState: { isActive: () => true, subscribe: () => () => undefined },
    ...options.services,
  } as Services;

  return render(
    <SafeAreaProvider initialMetrics={METRICS}>
      <ServicesContext value={services}>
        <StorageContext value={options.storage ?? null}>
          <NavigationContainer>{element}</NavigationContainer>
        </StorageContext>
      </ServicesContext>
    </SafeAreaProvider>,
  );
}

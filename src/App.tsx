import { StatusBar } from 'expo-status-bar';
import { type ReactElement, useEffect } from 'react';
import { useTranslation } from 'react-i18next';
import { StyleSheet } from 'react-native';
import { GestureHandlerRootView } from 'react-native-gesture-handler';
import { initialWindowMetrics, SafeAreaProvider } from 'react-native-safe-area-context';

import { ConfirmationHost } from './components/ConfirmationHost';
import { CrashNotice, ErrorBoundary } from './components/ErrorBoundary';
import { showToast, ToastHost } from './components/ToastHost';
import { LocationGate } from './features/location';
import { i18n } from './i18n';
import { AppNavigator } from './navigation/AppNavigator';
import type { Services } from './services/services';
import { ServicesContext, StorageContext } from './state/servicesContext';
import { persistSettings, useSettings } from './state/settingsStore';
import { useBrightnessCap } from './state/useBrightnessCap';
import type { Storage } from './storage/storage';
import { ThemeProvider } from './theme';
import { nightPalette } from './theme/palettes';
import { useLaunch } from './useLaunch';

export function App({ services }: { services: Services }): ReactElement {
  const { t } = useTranslation();
  const launch = useLaunch(services);
  const isNightVision = useSettings((settings) => settings.nightVision);

  return (
    <GestureHandlerRootView style={styles.root}>
      <SafeAreaProvider initialMetrics={initialWindowMetrics}>
        <ServicesContext value={services}>
          <ThemeProvider isNightVision={isNightVision}>
            <StatusBar style="light" hidden={isNightVision} />
            {launch.status === 'ready' && <LaunchedApp storage={launch.storage} />}
            {launch.status === 'failed' && (
              <CrashNotice
                message={launch.isDatabaseNewer ? t('common.crash.newerDatabase') : undefined}
                onRetry={launch.retry}
              />
            )}
          </ThemeProvider>
        </ServicesContext>
      </SafeAreaProvider>
    </GestureHandlerRootView>
  );
}

function LaunchedApp({ storage }: { storage: Storage }): ReactElement {
  useBrightnessCap();
  useEffect(
    () => persistSettings(storage, () => showToast('error', i18n.t('common.saveFailed'))),
    [storage],
  );

  return (
    <StorageContext value={storage}>
      <ConfirmationHost>
        <ErrorBoundary>
          <LocationGate>
            <AppNavigator />
          </LocationGate>
        </ErrorBoundary>
      </ConfirmationHost>
      <ToastHost />
    </StorageContext>
  );
}

const styles = StyleSheet.create({
  // Black until the settings say whether night vision is on.
  root: { flex: 1, backgroundColor: nightPalette.background },
});

import { createNativeStackNavigator } from '@react-navigation/native-stack';
import { act, fireEvent, screen } from '@testing-library/react-native';
import type { ReactElement } from 'react';

import { ConfirmationHost } from '../src/components/ConfirmationHost';
import { ToastHost } from '../src/components/ToastHost';
import { useSiteStore } from '../src/state/siteStore';
import type { MeteorLog } from '../src/storage/meteorRepository';
import { openStorage } from '../src/storage/storage';

import { createMemoryDatabase } from './memoryDatabase';
import { createMemoryFiles } from './memoryFiles';
import { storeMeteorLog } from './meteorLogs';
import { renderWithProviders } from './renderWithProviders';

const Stack = createNativeStackNavigator();

/** Renders `element` as a screen, with fake timers and a database that holds `log`. */
export async function renderMeteorScreen(element: ReactElement, log: MeteorLog) {
  // The storage queue advances by microtasks.
  jest.useFakeTimers({ doNotFake: ['queueMicrotask'] });
  const database = createMemoryDatabase();
  const phone = {
    timeMs: log.lastActiveAtMs,
    isDatabaseFull: false,
    files: createMemoryFiles(),
    haptics: { play: jest.fn() },
    shareSheet: { shareFile: jest.fn(), shareText: jest.fn() },
  };
  const storage = await openStorage({
    executeStatement: (sql, parameters) =>
      phone.isDatabaseFull && /^(insert|update)/.test(sql)
        ? Promise.reject(new Error('SQLITE_FULL: database or disk is full'))
        : database.executeStatement(sql, parameters),
  });
  await storeMeteorLog(storage, log);
  useSiteStore.setState({ site: log });

  const services = {
    ...phone,
    clock: { getTimeMs: () => phone.timeMs },
    system: { createUuid: () => crypto.randomUUID(), keepScreenAwake: () => () => undefined },
  };
  renderWithProviders(
    <>
      <Stack.Navigator>
        <Stack.Screen name="Tested">{() => element}</Stack.Screen>
      </Stack.Navigator>
      <ConfirmationHost />
      <ToastHost />
    </>,
    { storage, services },
  );
  await waitForStorage();
  return { phone, storage };
}

/** The memory database answers in microtasks, which all run before a timer. */
function waitForStorage() {
  return act(() => jest.advanceTimersByTimeAsync(0));
}

/** Presses a control, and waits for its write and the reads that follow. */
export async function pressControl(testId: string) {
  await act(async () => fireEvent.press(screen.getByTestId(testId)));
  await waitForStorage();
}

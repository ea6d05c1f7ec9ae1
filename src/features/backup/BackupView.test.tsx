import { act, fireEvent, screen, waitFor } from '@testing-library/react-native';

import { openMemoryStorage } from '../../../test/memoryDatabase';
import { createMemoryFiles } from '../../../test/memoryFiles';
import { renderWithProviders } from '../../../test/renderWithProviders';
import { createSiteFromTown } from '../../astronomy/townSite';
import { findNearestTown } from '../../catalog/towns';
import { useSiteStore } from '../../state/siteStore';

import { BackupView } from './BackupView';

let storage;
let services;

beforeEach(async () => {
  useSiteStore.setState({ site: createSiteFromTown(findNearestTown(41.01, 28.95)) });
  storage = await openMemoryStorage();
  services = {
    files: createMemoryFiles(),
    filePicker: { pickFile: jest.fn() },
    shareSheet: { shareFile: jest.fn() },
  };
});

async function openBackupScreen() {
  renderWithProviders(<BackupView />, { storage, services });
  await screen.findAllByText('0');
}

const pressButton = (testId) => act(async () => fireEvent.press(screen.getByTestId(testId)));

/** Starts a restore and closes the screen. Returns the function that ends it with a failure. */
async function leaveDuringRestore() {
  let reject;
  services.filePicker.pickFile.mockReturnValue(
    new Promise((_resolve, rejectPromise) => (reject = rejectPromise)),
  );
  await openBackupScreen();
  await pressButton('backup-import');
  screen.unmount();
  return () => act(async () => reject(new Error('Simulated failure')));
}

test('an export on a full disk is reported and shares nothing', async () => {
  services.files.setFreeSpace(10);
  await openBackupScreen();
  await pressButton('backup-export');
  expect(await screen.findByText(/could not be written/)).toBeOnTheScreen();
  expect(services.shareSheet.shareFile).not.toHaveBeenCalled();
});

test('a failed export succeeds once space is free', async () => {
  services.files.setFreeSpace(10);
  await openBackupScreen();
  await pressButton('backup-export');
  await screen.findByTestId('backup-failure');
  services.files.setFreeSpace(10_000);
  await pressButton('backup-export');
  await waitFor(() => expect(services.shareSheet.shareFile).toHaveBeenCalledTimes(1));
});

test('a restore on a full disk is reported', async () => {
  services.files.contents.set('picked', Buffer.alloc(100));
  services.files.setFreeSpace(10);
  services.filePicker.pickFile.mockResolvedValue('picked');
  await openBackupScreen();
  await pressButton('backup-import');
  expect(await screen.findByText(/could not be read or stored/)).toBeOnTheScreen();
});

test('cancelling the file picker allows another attempt', async () => {
  services.filePicker.pickFile.mockResolvedValue(null);
  await openBackupScreen();
  await pressButton('backup-import');
  expect(screen.getByTestId('backup-import')).toBeEnabled();
});

test('reopening the screen during a restore cannot start a second one', async () => {
  const failRestore = await leaveDuringRestore();
  await openBackupScreen();
  await pressButton('backup-import');
  await failRestore();
  expect(services.filePicker.pickFile).toHaveBeenCalledTimes(1);
});

test('a failure while the screen is closed is shown at the next visit', async () => {
  const failRestore = await leaveDuringRestore();
  await failRestore();
  await openBackupScreen();
  expect(screen.getByTestId('backup-failure')).toBeOnTheScreen();
});

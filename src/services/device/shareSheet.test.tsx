import { shareAsync } from 'expo-sharing';

import { createDeviceShareSheet } from './shareSheet';

jest.mock('expo-sharing', () => ({ shareAsync: jest.fn() }));

const sharePoster = (shareSheet) => shareSheet.shareFile('file:///poster.jpg', 'image/jpeg');

beforeEach(() => shareAsync.mockReset().mockResolvedValue(undefined));

test('a double tap opens one sheet', async () => {
  const shareSheet = createDeviceShareSheet();
  await Promise.all([sharePoster(shareSheet), sharePoster(shareSheet)]);
  expect(shareAsync).toHaveBeenCalledTimes(1);
});

test('a sheet opens again after one that failed', async () => {
  const shareSheet = createDeviceShareSheet();
  shareAsync.mockRejectedValueOnce(new Error('No activity'));
  await sharePoster(shareSheet).catch(() => undefined);
  await expect(sharePoster(shareSheet)).resolves.toBeUndefined();
});

import { fireEvent, screen } from '@testing-library/react-native';

import { renderWithProviders } from '../../../test/renderWithProviders';
import { createSharingPhone } from '../../../test/sharingPhone';
import { useSiteStore } from '../../state/siteStore';
import { sharedSkies } from '../../storage/schema/sharedSkies';

import { SentSkies } from './SentSkies';

const SENT = {
  deliveryState: 'sent',
  link: 'https://sky.example.com/s/id',
  expiresAtMs: Date.parse('2027-02-14T19:00:00Z'),
};

async function renderList(delivery) {
  const { storage, addSkyDraft, person, ...services } = await createSharingPhone();
  const shareText = jest.fn();
  useSiteStore.setState({ site: person });
  await addSkyDraft();
  await storage.write((queries) => queries.update(sharedSkies).set(delivery));
  renderWithProviders(<SentSkies />, {
    storage,
    services: { ...services, shareSheet: { shareText } },
  });
  return { shareText };
}

test.each([
  [{ deliveryState: 'draft' }, 'DRAFT'],
  [{ deliveryState: 'pending', failureCode: 'offline' }, 'OFFLINE · PENDING'],
  [{ deliveryState: 'failed', failureCode: 'invalid_request' }, 'FAILED'],
  [SENT, 'SENT · READY TO SHARE'],
  [{ ...SENT, expiresAtMs: Date.parse('2027-01-15T19:00:00Z') }, 'EXPIRED'],
])('a sky stored as %j reads %s', async (delivery, overline) => {
  await renderList(delivery);
  expect(await screen.findByText(overline)).toBeOnTheScreen();
});

test('Retry sends a failed sky', async () => {
  await renderList({ deliveryState: 'failed', failureCode: 'invalid_request' });
  fireEvent.press(await screen.findByText('Retry'));
  expect(await screen.findByText('SENT · READY TO SHARE')).toBeOnTheScreen();
});

test('sharing hands the link to the share sheet', async () => {
  const { shareText } = await renderList(SENT);
  fireEvent.press(await screen.findByText('Share link'));
  await screen.findByText('SENT');
  expect(shareText).toHaveBeenCalledWith(expect.stringContaining(SENT.link));
});

test('a sky shows its message', async () => {
  await renderList(SENT);
  expect(await screen.findByText('“Hello”')).toBeOnTheScreen();
});

test('a sky whose poster is missing offers no Retry', async () => {
  await renderList({ deliveryState: 'failed', failureCode: 'poster_missing' });
  await screen.findByText('FAILED');
  expect(screen.queryByText('Retry')).toBeNull();
});

import { createFakeNotifications } from '../../../dev/fakes/notifications';
import { createSharingPhone } from '../../../test/sharingPhone';
import { TOWN_IDS } from '../../../test/sharingSamples';
import { createSiteFromTown } from '../../astronomy/townSite';
import { DAY_MS, MINUTE_MS } from '../../astronomy/units';
import { getTown } from '../../catalog/towns';
import { deleteDelivery } from '../../storage/deliveryRepository';
import { listMomentsStartingAfter } from '../../storage/sharedMomentRepository';

import { syncReminders } from './reminders';

let phone;
let notifications;
beforeEach(async () => {
  phone = await createSharingPhone();
  notifications = createFakeNotifications();
});

const addSentMoment = (fields) => phone.addMomentDraft({ deliveryState: 'sent', ...fields });

async function listReminders() {
  const site = createSiteFromTown(getTown(TOWN_IDS.istanbul));
  const moments = await listMomentsStartingAfter(phone.storage, 0);
  await syncReminders(notifications, moments, { site, language: 'en', nowMs: phone.clock.timeMs });
  return [...notifications.scheduled.values()];
}

test('reminds ten minutes ahead and at the start, naming the local time', async () => {
  await addSentMoment();
  expect(await listReminders()).toMatchObject([
    { timeMs: Date.parse('2027-01-15T19:50:00Z'), title: 'Look up with Inês at 23:00' },
    { timeMs: Date.parse('2027-01-15T20:00:00Z'), body: expect.stringMatching(/^Moon: Look west/) },
  ]);
});

test('schedules nothing in the past', async () => {
  await addSentMoment({ startsAtMs: phone.clock.timeMs + 5 * MINUTE_MS });
  expect(await listReminders()).toHaveLength(1);
});

test('does not remind of a draft', async () => {
  await phone.addMomentDraft();
  expect(await listReminders()).toEqual([]);
});

test('cancels a deleted moment’s reminders and no others', async () => {
  await notifications.schedule({ id: 'pass-1' }, phone.clock.timeMs + DAY_MS);
  const moment = await addSentMoment();
  await listReminders();
  await deleteDelivery(phone.storage, moment);
  expect(await listReminders()).toMatchObject([{ id: 'pass-1' }]);
});

test('schedules only the five nearest moments', async () => {
  for (let dayCount = 8; dayCount > 0; dayCount--)
    await addSentMoment({ startsAtMs: phone.clock.timeMs + dayCount * DAY_MS });
  expect(Math.max(...(await listReminders()).map(({ timeMs }) => timeMs))).toBe(
    phone.clock.timeMs + 5 * DAY_MS,
  );
});

test('ended moments do not count toward the five', async () => {
  for (let dayCount = 1; dayCount <= 6; dayCount++)
    await addSentMoment({ startsAtMs: phone.clock.timeMs + dayCount * DAY_MS });
  phone.clock.timeMs += 5.5 * DAY_MS;
  expect(await listReminders()).toHaveLength(2);
});

test('gives the direction from where the user is, not from the stored town', async () => {
  await addSentMoment({ townId: TOWN_IDS.auckland });
  expect((await listReminders())[0].body).toMatch(/^Moon: Look west/);
});

import { randomUUID } from 'node:crypto';

import { createSharingPhone } from '../../../test/sharingPhone';
import { MOMENT_PAYLOAD, TOWN_IDS } from '../../../test/sharingSamples';
import { deleteDelivery, listPendingWithdrawals } from '../../storage/deliveryRepository';
import { listPeople } from '../../storage/personRepository';
import { findMoment } from '../../storage/sharedMomentRepository';

import { importMoment } from './importMoment';

let phone;
beforeEach(async () => {
  phone = await createSharingPhone();
});

async function createRemoteId(fields = {}, key = randomUUID()) {
  return (await phone.skyApi.createMoment(key, { ...MOMENT_PAYLOAD, ...fields })).id;
}

const importLink = (remoteId) => importMoment(phone.storage, phone, remoteId);

test('stores the moment from the recipient’s side', async () => {
  const { momentId } = await importLink(await createRemoteId());
  expect(await findMoment(phone.storage, momentId)).toMatchObject({
    startsAtMs: Date.parse(MOMENT_PAYLOAD.startsAt),
    townId: TOWN_IDS.lisbon,
    person: { label: 'Elif', timeZone: 'Europe/Istanbul' },
  });
});

test('a link opened twice at once is stored once', async () => {
  const remoteId = await createRemoteId();
  const [first, second] = await Promise.all([importLink(remoteId), importLink(remoteId)]);
  expect(second).toEqual(first);
});

test('a stored link opens offline', async () => {
  const remoteId = await createRemoteId();
  const imported = await importLink(remoteId);
  phone.skyApi.mode = 'offline';
  expect(await importLink(remoteId)).toEqual(imported);
});

test('a sender who is already among the people is not added again', async () => {
  await importLink(await createRemoteId({ senderName: 'Inês', townId: TOWN_IDS.lisbon }));
  expect(await listPeople(phone.storage)).toHaveLength(1);
});

test('deleting a received moment withdraws nothing', async () => {
  const { momentId } = await importLink(await createRemoteId());
  await deleteDelivery(phone.storage, { kind: 'moment', id: momentId });
  expect(await listPendingWithdrawals(phone.storage)).toEqual([]);
});

test('reports an unreachable server', async () => {
  const remoteId = await createRemoteId();
  phone.skyApi.mode = 'offline';
  expect(await importLink(remoteId)).toEqual({ problem: 'unreachable' });
});

test('reports a withdrawn link', async () => {
  const key = randomUUID();
  const remoteId = await createRemoteId({}, key);
  await phone.skyApi.withdrawMoment(key);
  expect(await importLink(remoteId)).toEqual({ problem: 'withdrawn' });
});

test('reports a town that this version lacks', async () => {
  expect(await importLink(await createRemoteId({ townId: 1 }))).toEqual({ problem: 'unsupported' });
});

test('makes no request for a malformed id', async () => {
  expect([await importLink('..'), phone.skyApi.requestCount]).toEqual([{ problem: 'unknown' }, 0]);
});

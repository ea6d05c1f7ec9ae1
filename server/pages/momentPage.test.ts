import { MINUTE_MS } from '../../src/astronomy/units';
import { postMoment } from '../../test/server/linkRequests';
import { extractText } from '../../test/server/pageText';
import { setUpTestServers } from '../../test/server/testServer';
import { MOMENT_PAYLOAD, TOWN_IDS } from '../../test/sharingSamples';

const { createServer, clock } = setUpTestServers();

async function openMoment({ fields = {}, suffix = '', minutesAfterStart = -60 } = {}) {
  const server = createServer();
  const { id } = (await postMoment(server, { fields })).json();
  clock.timeMs = Date.parse(MOMENT_PAYLOAD.startsAt) + minutesAfterStart * MINUTE_MS;
  return { id, ...(await server.inject(`/m/${id}${suffix}`)) };
}

const readMomentText = async (options) => extractText((await openMoment(options)).body);
const unfoldLines = (calendar) => calendar.replace(/\r\n[ \t]/g, '').split('\r\n');

test('shows both local times', async () => {
  expect(await readMomentText()).toMatch(/Inês · Lisbon 20:00 .*Elif · [İI]stanbul 23:00/);
});

test('states the remaining time without a script', async () => {
  expect(await readMomentText({ minutesAfterStart: -12.5 })).toContain(
    'You and Elif look up in 12 min 30 s',
  );
});

test.each([
  [-1, 'scheduled'],
  [0, 'live'],
  [15, 'done'],
])('%i minutes after the start the moment is %s', async (minutesAfterStart, phase) => {
  expect((await openMoment({ minutesAfterStart })).body).toContain(`data-phase="${phase}"`);
});

test('links to the moment in the app', async () => {
  const { id, body } = await openMoment();
  expect(body).toContain(`href="starthread://m/${id}"`);
});

test('says so when the object is down in the typed town', async () => {
  expect(await readMomentText({ suffix: '?town=Auckland' })).toMatch(
    /Not up for you both.*Auckland 09:00 Saturday 16 January/,
  );
});

test('draws towns on both sides of the date line', async () => {
  const { statusCode, body } = await openMoment({
    fields: { townId: TOWN_IDS.auckland },
    suffix: '?town=Honolulu',
  });
  expect([statusCode, body.includes('NaN')]).toEqual([200, false]);
});

test.each(['personLabel', 'senderName'])('keeps markup in %s as text', async (field) => {
  const { body } = await openMoment({ fields: { [field]: '"><img src=x>' } });
  expect(body).toContain('&quot;&gt;&lt;img src=x&gt;');
  expect(body).not.toContain('<img src=x');
});

test('the calendar file holds the 15 minutes in UTC', async () => {
  const { body } = await openMoment({ suffix: '/calendar.ics' });
  expect(unfoldLines(body)).toEqual(
    expect.arrayContaining([
      'DTSTART:20270115T200000Z',
      'DTEND:20270115T201500Z',
      'SUMMARY:Look up with Elif',
    ]),
  );
});

test('the calendar file keeps delimiters in a name as text', async () => {
  const { body } = await openMoment({
    fields: { senderName: 'A;B,C\\nEND:VEVENT' },
    suffix: '/calendar.ics',
  });
  expect(unfoldLines(body)).toContain('SUMMARY:Look up with A\\;B\\,C\\\\nEND:VEVENT');
});

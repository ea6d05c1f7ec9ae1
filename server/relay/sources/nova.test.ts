import { setUpRelayTests } from '../../../test/server/relayTestServer';

const { createInstance, getUpstreamUrls, readLive, requestLive, setReply } = setUpRelayTests();
const NOW_JULIAN_DATE = 2461421.2917;
const DEFAULT_ROW = {
  JD: NOW_JULIAN_DATE - 0.1,
  band: 'V',
  mag: 10,
  by: 'A',
  val: 'Z',
  mtype: 'STD',
  fainterThan: 0,
  obsName: 'Example, Ada',
};

async function readNova(...rows) {
  const lines = [
    Object.keys(DEFAULT_ROW),
    ...rows.map((row) => Object.values({ ...DEFAULT_ROW, ...row })),
    ['short'],
  ];
  setReply('ident=T+CrB', { body: lines.map((fields) => fields.join('@@@')).join('\r\n') });
  return (await readLive('nova')).data;
}

test("relays only the median of each observer's latest report", async () => {
  const nova = await readNova(
    { mag: 10.5 },
    { mag: 9, JD: NOW_JULIAN_DATE - 0.5 },
    { by: 'B', mag: 9.5, band: 'Vis.' },
  );

  expect(nova).toEqual({ state: 'quiet', magnitude: 10, observerCount: 2 });
});

test('three observers at magnitude 6 confirm an eruption', async () => {
  expect((await readNova(...['A', 'B', 'C'].map((by) => ({ by, mag: 6 })))).state).toBe('erupting');
});

test('many bright reports from two observers do not confirm an eruption', async () => {
  expect((await readNova(...['A', 'A', 'B', 'B'].map((by) => ({ by, mag: 3 })))).state).toBe(
    'quiet',
  );
});

test.each([
  ['an infrared band', { band: 'I' }],
  ['an upper limit', { fainterThan: 1 }],
  ['a differential magnitude', { mtype: 'DIF' }],
  ['a discrepant report', { val: 'T' }],
  ['an empty magnitude', { mag: '' }],
])('ignores %s', async (_name, row) => {
  expect(await readNova(row)).toEqual({ state: 'unknown', magnitude: null, observerCount: 0 });
});

test('uses older reports when the last day has none', async () => {
  expect((await readNova({ JD: NOW_JULIAN_DATE - 2, mag: 9.8 })).magnitude).toBe(9.8);
});

test('ignores older reports when the last day has one', async () => {
  expect((await readNova({ by: 'B', JD: NOW_JULIAN_DATE - 2, mag: 3 }, {})).magnitude).toBe(10);
});

test.each(['DB Error', '<html>Challenge</html>'])('treats %p as unavailable', async (body) => {
  setReply('ident', { body });

  expect((await requestLive('nova')).statusCode).toBe(503);
});

test("the operator's override replaces the source", async () => {
  const response = await createInstance({ NOVA_STATE_OVERRIDE: 'erupting' }).inject('/live/nova');

  expect(response.json().data.state).toBe('erupting');
  expect(getUpstreamUrls()).toEqual([]);
});

import { setUpRelayTests } from '../../../test/server/relayTestServer';

const { clock, readLive, requestLive, setReply } = setUpRelayTests();

const createSignal = (direction, code, { active = true, rate = 0 } = {}) =>
  `<${direction}Signal active="${active}" dataRate="${rate}" spacecraft="${code}"/>`;
const createTarget = (code, range) =>
  `<target name="${code}" uplegRange="${range}" downlegRange="${range}" rtlt="-1"/>`;
const createDish = (...children) => `<dish name="DSS00" windSpeed="">${children.join('')}</dish>`;
const MADRID = '<station name="mdscc"/>';

async function readLinks(...elements) {
  setReply('dsn.xml', {
    body: `<dsn>${elements.join('')}<timestamp>${clock.timeMs}</timestamp></dsn>`,
  });
  return (await readLive('deep-space-network')).data.links;
}

test('merges the signals of a craft over its dishes, and names it', async () => {
  setReply('config.xml', {
    body: '<config><spacecraftMap><spacecraft name="abc" friendlyName="Probe &amp; Lander"></spacecraft></spacecraftMap></config>',
  });

  const links = await readLinks(
    MADRID,
    createDish(createSignal('up', 'ABC', { rate: 2000 }), createTarget('ABC', -1)),
    createDish(createTarget('ABC', 5e8), createSignal('down', 'ABC', { rate: 160 })),
  );

  expect(links).toEqual([
    {
      craftCode: 'ABC',
      craftName: 'Probe & Lander',
      stationId: 'madrid',
      isSending: true,
      isReceiving: true,
      downlinkBitsPerSec: 160,
      distanceKm: 5e8,
    },
  ]);
});

test('assigns each dish to the station before it', async () => {
  const links = await readLinks(
    MADRID,
    createDish(createSignal('up', 'A')),
    '<station name="cdscc"/>',
    createDish(createSignal('up', 'B')),
  );

  expect(links.map(({ stationId }) => stationId)).toEqual(['madrid', 'canberra']);
});

test.each(['', 'NaN', '-1'])('reads the placeholder "%s" as unknown', async (placeholder) => {
  const [link] = await readLinks(
    MADRID,
    createDish(createSignal('down', 'A', { rate: placeholder }), createTarget('A', placeholder)),
  );

  expect(link).toMatchObject({ downlinkBitsPerSec: null, distanceKm: null });
});

test('falls back to the code when the names are unavailable', async () => {
  const [link] = await readLinks(MADRID, createDish(createSignal('down', 'NEW')));

  expect(link.craftName).toBe('NEW');
});

test.each([
  ['an inactive signal', createSignal('down', 'A', { active: false, rate: 40 })],
  ['a target alone', createTarget('A', 1000)],
  ['a test', createSignal('up', 'TEST')],
])('%s is not a contact', async (_name, child) => {
  expect(await readLinks(MADRID, createDish(child))).toEqual([]);
});

test.each(['<html><body>Maintenance</body></html>', '<dsn><station name="mdscc"/>', ''])(
  'treats %p as unavailable',
  async (body) => {
    setReply('dsn.xml', { body });

    expect((await requestLive('deep-space-network')).statusCode).toBe(503);
  },
);

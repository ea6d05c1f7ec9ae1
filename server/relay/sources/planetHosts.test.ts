import { setUpRelayTests } from '../../../test/server/relayTestServer';

const { readLive, requestLive, setReply } = setUpRelayTests();
const DEFAULT_ROW = {
  pl_name: 'Test b',
  hip_name: 'HIP 37826',
  ra: 0,
  dec: 0,
  disc_year: 2006,
  pl_orbper: null,
  pl_controv_flag: 0,
};

async function readHosts(...rows) {
  setReply('/TAP/sync?format=json', { body: rows.map((row) => ({ ...DEFAULT_ROW, ...row })) });
  return (await readLive('planet-hosts')).data.hosts;
}

test('groups the planets by star and marks the controversial ones', async () => {
  expect(await readHosts({}, { pl_name: 'Test c', pl_orbper: 12, pl_controv_flag: 1 })).toEqual([
    {
      starId: 'hip-37826',
      planets: [
        { name: 'Test b', discoveryYear: 2006, periodDays: null, isDebated: false },
        { name: 'Test c', discoveryYear: 2006, periodDays: 12, isDebated: true },
      ],
    },
  ]);
});

test.each([
  ['a HIP number with a suffix', { hip_name: 'HIP 50583 A' }, 'hip-50583'],
  ['its position', { hip_name: null, ra: 31.8, dec: 23.47 }, 'hip-9884'],
])('matches a star by %s', async (_name, row, expected) => {
  expect((await readHosts(row))[0].starId).toBe(expected);
});

test('leaves out a star that the catalogue lacks', async () => {
  expect(await readHosts({}, { hip_name: null, ra: 31.8, dec: 23.6 })).toHaveLength(1);
});

test.each(['<VOTABLE><INFO name="QUERY_STATUS" value="ERROR"/></VOTABLE>', '[]'])(
  'treats %p as unavailable',
  async (body) => {
    setReply('/TAP/sync', { body });

    expect((await requestLive('planet-hosts')).statusCode).toBe(503);
  },
);

import { setUpRelayTests } from '../../../test/server/relayTestServer';

const { getUpstreamUrls, readLive, requestLive, setReply } = setUpRelayTests();

test('lists the airports in flight order, by ICAO code where there is no IATA code', async () => {
  const _airports = [
    { name: 'North Field', icao: 'XNOR', iata: 'NOR', location: 'Northtown', lat: 50, lon: 10 },
    { name: 'South Field', icao: 'XSOU', iata: '', location: '', lat: 40, lon: 12 },
  ];
  setReply('/routes/TH/THY7QX.json', { body: { _airports } });

  expect((await readLive('routes/THY7QX')).data.airports).toEqual([
    { code: 'NOR', city: 'Northtown', latitudeDeg: 50, longitudeDeg: 10 },
    { code: 'XSOU', city: 'South Field', latitudeDeg: 40, longitudeDeg: 12 },
  ]);
});

test.each([
  ['THY0042', 'THY42'],
  ['THY000', 'THY0'],
  ['THY00AB', 'THY0AB'],
  ['THY100', 'THY100'],
])('looks %s up as %s', async (callsign, expected) => {
  await requestLive(`routes/${callsign}`);

  expect(getUpstreamUrls()).toEqual([`/routes/TH/${expected}.json`]);
});

test('an unknown callsign has no airports', async () => {
  setReply('/routes', { status: 404, body: '<html>Not found</html>' });

  expect(await readLive('routes/XXX1')).toMatchObject({ isStale: false, data: { airports: [] } });
});

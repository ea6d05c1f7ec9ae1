import fc from 'fast-check';

import * as schemas from '../../../src/api/liveSchemas';
import { ISTANBUL } from '../../../test/observers';

import { createPlanesClient } from './aircraft';
import { createDeepSpaceNetworkClient } from './deepSpaceNetwork';
import { createKpClient } from './kp';
import { createNovaClient } from './nova';
import { createPlanetHostsClient } from './planetHosts';
import { createRouteClient } from './route';
import { createSatellitesClient } from './satellites';
import { createWeatherClient } from './weather';

const NOW_MS = Date.parse('2027-01-15T19:00:00Z');

const SOURCES = [
  {
    name: 'aircraft',
    createClient: createPlanesClient,
    parameter: ISTANBUL,
    schema: schemas.planesSchema,
    body: `{"now":${NOW_MS},"ac":[{"hex":"4baa8f","type":"adsb_icao","flight":"THY1","lat":41,"lon":29,"seen_pos":2,"alt_baro":15000,"gs":420,"track":90,"baro_rate":64}]}`,
  },
  {
    name: 'Deep Space Network',
    createClient: createDeepSpaceNetworkClient,
    schema: schemas.deepSpaceNetworkSchema,
    body: `<dsn><station name="mdscc"/><dish><downSignal active="true" dataRate="160" spacecraft="ABC"/><target name="ABC" downlegRange="500"/></dish><timestamp>${NOW_MS}</timestamp></dsn>`,
  },
  {
    name: 'Kp',
    createClient: createKpClient,
    schema: schemas.kpSchema,
    body: '[{"time_tag":"2027-01-15T15:00:00","kp":3.33,"observed":"observed"}]',
  },
  {
    name: 'nova',
    createClient: createNovaClient,
    schema: schemas.novaSchema,
    body: 'JD@@@mag@@@band@@@by@@@val@@@mtype@@@fainterThan\n2461421.2@@@10@@@V@@@A@@@Z@@@STD@@@0',
  },
  {
    name: 'planet host',
    createClient: createPlanetHostsClient,
    schema: schemas.planetHostsSchema,
    body: '[{"pl_name":"Pollux b","hip_name":"HIP 37826","ra":116.3,"dec":28,"disc_year":2006,"pl_orbper":589.6,"pl_controv_flag":0}]',
  },
  {
    name: 'route',
    createClient: createRouteClient,
    parameter: 'THY1',
    schema: schemas.routeSchema,
    body: '{"_airports":[{"name":"Istanbul","icao":"LTFM","iata":"IST","lat":41.3,"lon":28.7}]}',
  },
  {
    name: 'satellite',
    createClient: createSatellitesClient,
    parameter: 'visual',
    schema: schemas.satellitesSchema,
    body: '[{"OBJECT_NAME":"ISS","OBJECT_ID":"1998-067A","NORAD_CAT_ID":25544,"EPOCH":"2027-01-15T00:00:00","MEAN_MOTION":15.5,"ECCENTRICITY":0.001,"INCLINATION":51.6,"RA_OF_ASC_NODE":10,"ARG_OF_PERICENTER":20,"MEAN_ANOMALY":30,"BSTAR":0.0002}]',
  },
  {
    name: 'weather',
    createClient: createWeatherClient,
    parameter: ISTANBUL,
    schema: schemas.weatherSchema,
    body: '{"properties":{"meta":{"updated_at":"2027-01-15T18:00:00Z"},"timeseries":[{"time":"2027-01-15T19:00:00Z","data":{"instant":{"details":{"cloud_area_fraction":40}}}}]}}',
  },
];

const replacements = fc.oneof(
  fc.constantFrom('', 'null', '-1', '0', '1e308', '-1e308', '1e999', 'constructor', '[]', '{}'),
  fc.double().map(String),
  fc.string(),
);

/** `body` with one of its words or numbers replaced. */
function createDamagedBodies(body) {
  const tokens = body.split(/([\w.]+)/);
  return fc
    .tuple(fc.nat(tokens.length - 1), replacements)
    .map(([index, replacement]) => tokens.with(index, replacement).join(''));
}

describe.each(SOURCES)('the $name parser', ({ createClient, parameter, schema, body }) => {
  function parseBody(data) {
    const http = { get: async () => ({ status: 200, headers: {}, data }) };
    return createClient(http).fetchSnapshot({ nowMs: NOW_MS, previous: null }, parameter);
  }

  function expectValidReply({ observedAtMs, credit, data }) {
    const observedAt = new Date(observedAtMs).toISOString();
    const reply = JSON.parse(JSON.stringify({ observedAt, isStale: false, credit, data }));
    expect(schemas.createReplySchema(schema).safeParse(reply).error).toBeUndefined();
  }

  test('accepts the undamaged reply', async () => {
    expectValidReply(await parseBody(body));
  });

  test('rejects a damaged reply or yields one that the app accepts', async () => {
    const property = fc.asyncProperty(createDamagedBodies(body), async (damagedBody) => {
      const snapshot = await parseBody(damagedBody).catch(() => null);
      if (snapshot) expectValidReply(snapshot);
    });
    await fc.assert(property, { seed: 1, numRuns: 3000 });
  });
});

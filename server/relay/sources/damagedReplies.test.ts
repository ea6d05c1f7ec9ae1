import fc from 'fast-check';
import sharp from 'sharp';
import { z } from 'zod';

import * as schemas from '../../../src/api/liveSchemas';
import { ISTANBUL } from '../../../test/observers';

import { createFlightClient, createPlanesClient } from './aircraft';
import { createCraftNamesClient, createDeepSpaceNetworkClient } from './deepSpaceNetwork';
import { createKpClient } from './kp';
import { createNovaClient } from './nova';
import { createPlanetHostsClient } from './planetHosts';
import { createRouteClient } from './route';
import { createSatellitesClient } from './satellites';
import { createSunClient } from './sun';
import { createWeatherClient } from './weather';

const NOW_MS = Date.parse('2027-01-15T19:00:00Z');

const AIRCRAFT_BODY = `{"now":${NOW_MS},"ac":[{"hex":"4baa8f","type":"adsb_icao","flight":"THY1","lat":41,"lon":29,"seen_pos":2,"alt_baro":15000,"gs":420,"track":90,"baro_rate":64}]}`;

/** Each accepted Sun reply encodes an image, so those parsers get fewer runs. */
const IMAGE_RUN_COUNT = 300;

const FAILING_HTTP = { get: async () => ({ status: 500, headers: {} }) };

/** Padded to the size below which a SUVI frame counts as black. */
let sunImage;
beforeAll(async () => {
  const image = sharp({ create: { width: 8, height: 8, channels: 3, background: 'orange' } });
  sunImage = Buffer.concat([await image.png().toBuffer(), Buffer.alloc(150_000)]);
});

const SOURCES = [
  {
    name: 'aircraft',
    createClient: createPlanesClient,
    parameter: ISTANBUL,
    schema: schemas.planesSchema,
    body: AIRCRAFT_BODY,
  },
  {
    name: 'flight',
    createClient: createFlightClient,
    parameter: '4baa8f',
    schema: schemas.flightSchema,
    body: AIRCRAFT_BODY,
  },
  {
    name: 'craft name',
    createClient: createCraftNamesClient,
    schema: z.record(z.string(), z.string().min(1)),
    body: '<config><spacecraftMap><spacecraft name="vgr2" friendlyName="Voyager 2"></spacecraft></spacecraftMap></config>',
  },
  {
    name: 'Helioviewer',
    createClient: (http) => createSunClient(http, FAILING_HTTP),
    schema: schemas.sunSchema,
    body: '{"id":"201774310","date":"2027-01-15 18:22:45"}',
    runCount: IMAGE_RUN_COUNT,
  },
  {
    name: 'SUVI',
    createClient: (http) => createSunClient(FAILING_HTTP, http),
    schema: schemas.sunSchema,
    body: '[{"url":"/images/animations/suvi/primary/304/or_suvi-l2_g19_s20270115T184400Z_v1-0-2.png"}]',
    runCount: IMAGE_RUN_COUNT,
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

describe.each(SOURCES)('the $name parser', (source) => {
  const { createClient, parameter, schema, body, runCount = 3000 } = source;

  function parseBody(text) {
    const get = async (_path, { responseType }) => ({
      status: 200,
      headers: {},
      data: responseType === 'arraybuffer' ? sunImage : text,
    });
    const context = { nowMs: NOW_MS, previous: null, signal: new AbortController().signal };
    return createClient({ get }).fetchSnapshot(context, parameter);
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
    await fc.assert(property, { seed: 1, numRuns: runCount });
  });
});

test('a damaged Sun image is rejected or re-encoded as a 1024-pixel JPEG', async () => {
  const jpeg = await sharp(sunImage).jpeg().toBuffer();
  const damage = fc.tuple(fc.nat(jpeg.length - 1), fc.nat(255));
  const property = fc.asyncProperty(damage, async ([offset, byte]) => {
    const get = async (path) => ({
      status: 200,
      data: path.includes('downloadImage')
        ? Buffer.from(jpeg.with(offset, byte))
        : '{"id":1,"date":"2027-01-15 18:22:45"}',
    });
    const snapshot = await createSunClient({ get }, FAILING_HTTP)
      .fetchSnapshot({ nowMs: NOW_MS, previous: null, signal: new AbortController().signal })
      .catch(() => null);
    if (!snapshot) return;
    expect(await sharp(Buffer.from(snapshot.data.jpegBase64, 'base64')).metadata()).toMatchObject({
      format: 'jpeg',
      width: 1024,
    });
  });
  await fc.assert(property, { seed: 1, numRuns: 40 });
});

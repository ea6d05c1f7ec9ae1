import { ISTANBUL } from '../../test/observers';
import { DAY_MS, HOUR_MS, MINUTE_MS } from '../astronomy/units';

import * as requests from './liveRequests';

test.each([
  ['planes', 15_000, requests.createPlanesRequest(ISTANBUL)],
  ['a followed flight', 15_000, requests.createFlightRequest('4bb1c7')],
  ['the deep-space link', MINUTE_MS, requests.DEEP_SPACE_NETWORK_REQUEST],
  ['Kp', 15 * MINUTE_MS, requests.KP_REQUEST],
  ['the weather', 30 * MINUTE_MS, requests.createWeatherRequest(ISTANBUL)],
  ['the Sun', 30 * MINUTE_MS, requests.SUN_REQUEST],
  ['the nova', HOUR_MS, requests.NOVA_REQUEST],
  ['a route', 6 * HOUR_MS, requests.createRouteRequest('THY7QX')],
  ['satellites', 12 * HOUR_MS, requests.SATELLITES_REQUEST],
  ['planet hosts', 7 * DAY_MS, requests.PLANET_HOSTS_REQUEST],
])('the TTL of %s is %d ms', (_resource, expectedMs, request) => {
  expect(request.ttlSec * 1000).toBe(expectedMs);
});

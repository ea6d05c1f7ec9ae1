import { z } from 'zod';

import { version } from '../../package.json';
import { type Environment, httpUrlSchema, parseEnvironment, type ServerConfig } from '../config';

import { createFlightClient, createPlanesClient } from './sources/aircraft';
import { createCraftNamesClient, createDeepSpaceNetworkClient } from './sources/deepSpaceNetwork';
import { createKpClient } from './sources/kp';
import { createNovaClient } from './sources/nova';
import { createPlanetHostsClient } from './sources/planetHosts';
import { createRouteClient } from './sources/route';
import { createSatellitesClient } from './sources/satellites';
import { createSunClient } from './sources/sun';
import { createWeatherClient } from './sources/weather';
import type { UpstreamClients } from './upstreamClient';
import { createUpstreamHttp } from './upstreamHttp';

const upstreamSettingsSchema = z.object({
  WEATHER_BASE_URL: httpUrlSchema.default('https://api.met.no'),
  AIRCRAFT_BASE_URL: httpUrlSchema.default('https://api.adsb.lol'),
  ROUTES_BASE_URL: httpUrlSchema.default('https://vrs-standing-data.adsb.lol'),
  SATELLITES_BASE_URL: httpUrlSchema.default('https://celestrak.org'),
  SPACE_WEATHER_BASE_URL: httpUrlSchema.default('https://services.swpc.noaa.gov'),
  DEEP_SPACE_NETWORK_BASE_URL: httpUrlSchema.default('https://eyes.nasa.gov'),
  SUN_BASE_URL: httpUrlSchema.default('https://api.helioviewer.org'),
  NOVA_BASE_URL: httpUrlSchema.default('https://vsx.aavso.org'),
  PLANET_HOSTS_BASE_URL: httpUrlSchema.default('https://exoplanetarchive.ipac.caltech.edu'),
  NOVA_STATE_OVERRIDE: z.enum(['quiet', 'erupting']).optional(),
});

/** The clients of the real public sources. None makes a request before a phone asks for its data. */
export function createUpstreamClients(
  { upstreamContact }: Pick<ServerConfig, 'upstreamContact'>,
  environment: Environment,
): UpstreamClients {
  const settings = parseEnvironment(upstreamSettingsSchema, environment);
  const createHttp = (baseUrl: string) =>
    createUpstreamHttp(baseUrl, `Starthread/${version} (${upstreamContact})`);

  const aircraftHttp = createHttp(settings.AIRCRAFT_BASE_URL);
  const spaceWeatherHttp = createHttp(settings.SPACE_WEATHER_BASE_URL);
  const deepSpaceNetworkHttp = createHttp(settings.DEEP_SPACE_NETWORK_BASE_URL);
  return {
    weather: createWeatherClient(createHttp(settings.WEATHER_BASE_URL)),
    planes: createPlanesClient(aircraftHttp),
    flight: createFlightClient(aircraftHttp),
    route: createRouteClient(createHttp(settings.ROUTES_BASE_URL)),
    satellites: createSatellitesClient(createHttp(settings.SATELLITES_BASE_URL)),
    kp: createKpClient(spaceWeatherHttp),
    deepSpaceNetwork: createDeepSpaceNetworkClient(deepSpaceNetworkHttp),
    craftNames: createCraftNamesClient(deepSpaceNetworkHttp),
    sun: createSunClient(createHttp(settings.SUN_BASE_URL), spaceWeatherHttp),
    nova: createNovaClient(createHttp(settings.NOVA_BASE_URL), settings.NOVA_STATE_OVERRIDE),
    planetHosts: createPlanetHostsClient(createHttp(settings.PLANET_HOSTS_BASE_URL)),
  };
}

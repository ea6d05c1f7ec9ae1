import type * as live from '../../src/api/liveSchemas';
import { computeGroundCourse, type GroundPosition } from '../../src/astronomy/geodesy';
import { DAY_MS, HOUR_MS } from '../../src/astronomy/units';

import type { Relay, RelayResult } from './relay';
import type { SatelliteGroup, UpstreamClient, UpstreamClients } from './upstreamClient';

/** With the deletion interval, this keeps a position for less than three hours. */
const POSITION_RETENTION_MS = 2.5 * HOUR_MS;
const ROUTE_RETENTION_MS = DAY_MS;

/** An airliner this far away stands about 4 degrees above the horizon. */
const PLANE_RADIUS_KM = 150;
const MAX_PLANE_COUNT = 200;

type Read<Data> = Promise<RelayResult<Data> | null>;

interface LiveResources {
  readWeather(position: GroundPosition): Read<live.Weather>;
  readPlanes(position: GroundPosition): Read<live.Planes>;
  readFlight(hex: string): Read<live.Flight>;
  readRoute(callsign: string): Read<live.Route>;
  readSatellites(): Read<live.Satellites>;
  readKp(): Read<live.Kp>;
  readDeepSpaceNetwork(): Read<live.DeepSpaceNetwork>;
  readSun(): Read<live.SunImage>;
  readNova(): Read<live.Nova>;
  readPlanetHosts(): Read<live.PlanetHosts>;
}

function selectNearbyPlanes({ aircraft }: live.Planes, position: GroundPosition): live.Planes {
  return {
    aircraft: aircraft
      .map((report) => ({ report, distanceKm: computeGroundCourse(position, report).distanceKm }))
      .filter(({ distanceKm }) => distanceKm <= PLANE_RADIUS_KM)
      .sort((first, second) => first.distanceKm - second.distanceKm)
      .slice(0, MAX_PLANE_COUNT)
      .map(({ report }) => report),
  };
}

/** Keeps the newest elements of each satellite. A missing group makes the result stale. */
function mergeSatelliteGroups(
  groups: (RelayResult<live.Satellites> | null)[],
): RelayResult<live.Satellites> | null {
  const available = groups.filter((group) => group !== null);
  const [oldestGroup] = available.sort((first, second) => first.observedAtMs - second.observedAtMs);
  if (!oldestGroup) return null;

  const oldestFirst = available
    .flatMap((group) => group.data.satellites)
    .sort((first, second) => first.epochMs - second.epochMs);
  const newestById = new Map(oldestFirst.map((elements) => [elements.noradId, elements]));
  return {
    ...oldestGroup,
    isStale: groups.some((group) => group === null || group.isStale),
    data: { satellites: [...newestById.values()] },
  };
}

/** Maps each resource under `/live` to the relay entries that it is made from. */
export function createLiveResources(relay: Relay, clients: UpstreamClients): LiveResources {
  const readShared = <Data>(key: string, client: UpstreamClient<Data>) =>
    relay.read({ key, client, parameter: null });

  const readAtPosition = <Data>(
    name: string,
    client: UpstreamClient<Data, GroundPosition>,
    position: GroundPosition,
  ) =>
    relay.read({
      key: `${name}:${position.latitudeDeg},${position.longitudeDeg}`,
      client,
      parameter: position,
      retentionMs: POSITION_RETENTION_MS,
    });

  const readSatelliteGroup = (group: SatelliteGroup) =>
    relay.read({ key: `satellites:${group}`, client: clients.satellites, parameter: group });

  return {
    readWeather: (position) => readAtPosition('weather', clients.weather, position),

    async readPlanes(position) {
      // One whole-degree cell serves everyone in it, because the source allows few requests.
      const result = await readAtPosition('planes', clients.planes, {
        latitudeDeg: Math.round(position.latitudeDeg),
        longitudeDeg: Math.round(position.longitudeDeg),
      });
      return result && { ...result, data: selectNearbyPlanes(result.data, position) };
    },

    readFlight: (hex) =>
      relay.read({
        key: `flight:${hex}`,
        client: clients.flight,
        parameter: hex,
        retentionMs: POSITION_RETENTION_MS,
      }),

    readRoute: (callsign) =>
      relay.read({
        key: `route:${callsign}`,
        client: clients.route,
        parameter: callsign,
        retentionMs: ROUTE_RETENTION_MS,
      }),

    readSatellites: async () =>
      mergeSatelliteGroups(
        await Promise.all([readSatelliteGroup('stations'), readSatelliteGroup('visual')]),
      ),

    async readDeepSpaceNetwork() {
      const [network, names] = await Promise.all([
        readShared('deep-space-network', clients.deepSpaceNetwork),
        readShared('craft-names', clients.craftNames),
      ]);
      if (!network) return null;
      const links = network.data.links.map((link) => ({
        ...link,
        craftName: names?.data[link.craftCode] ?? link.craftName,
      }));
      return { ...network, data: { links } };
    },

    readKp: () => readShared('kp', clients.kp),
    readSun: () => readShared('sun', clients.sun),
    readNova: () => readShared('nova', clients.nova),
    readPlanetHosts: () => readShared('planet-hosts', clients.planetHosts),
  };
}

import type { AxiosInstance } from 'axios';
import { z } from 'zod';

import type { PlanetHost } from '../../../src/api/liveSchemas';
import { computeSeparationDeg } from '../../../src/astronomy/directions';
import { writeJ2000Vector } from '../../../src/astronomy/frames';
import { DAY_MS, HOUR_MS } from '../../../src/astronomy/units';
import { getStar, getStarByHip, getStarTable } from '../../../src/catalog/stars';
import { type UpstreamClients, UpstreamError } from '../upstreamClient';
import { createRowsSchema, parseJson, readSuccessBody } from '../upstreamHttp';

const QUERY =
  'select pl_name, hip_name, ra, dec, disc_year, pl_orbper, pl_controv_flag ' +
  'from pscomppars where sy_vmag <= 6.5 order by sy_vmag, pl_name';

/** The archive's positions have a later epoch than the catalogue's. */
const MATCH_RADIUS_DEG = 2 / 60;

const planetSchema = z.object({
  pl_name: z.string(),
  hip_name: z.string().nullable(),
  ra: z.number(),
  dec: z.number(),
  disc_year: z.number().int().nullable(),
  pl_orbper: z.number().nullable(),
  pl_controv_flag: z.number().nullable(),
});

/** Matches by HIP number, which may carry a suffix as in `HIP 50583 A`, and else by position. */
function findStarId({ hip_name, ra, dec }: z.infer<typeof planetSchema>): string | undefined {
  const star = getStarByHip(Number(hip_name?.match(/\d+/)?.[0]));
  if (star) return star.id;

  const hostVector = writeJ2000Vector([0, 0, 0], { rightAscensionDeg: ra, declinationDeg: dec });
  const table = getStarTable();
  const starIndex = table.declinationDeg.findIndex((declinationDeg, index) => {
    if (Math.abs(declinationDeg - dec) > MATCH_RADIUS_DEG) return false;
    const coordinates = { rightAscensionDeg: table.rightAscensionDeg[index]!, declinationDeg };
    return (
      computeSeparationDeg(hostVector, writeJ2000Vector([0, 0, 0], coordinates)) <= MATCH_RADIUS_DEG
    );
  });
  return starIndex < 0 ? undefined : getStar(starIndex).id;
}

function parsePlanetHosts(body: string): PlanetHost[] {
  const hosts = new Map<string, PlanetHost>();
  for (const row of parseJson(createRowsSchema(planetSchema), body)) {
    const starId = findStarId(row);
    if (!starId) continue;

    const host = hosts.get(starId) ?? { starId, planets: [] };
    host.planets.push({
      name: row.pl_name,
      discoveryYear: row.disc_year,
      periodDays: row.pl_orbper,
      isDebated: row.pl_controv_flag === 1,
    });
    hosts.set(starId, host);
  }
  return [...hosts.values()];
}

/** The naked-eye stars with confirmed planets, from the NASA Exoplanet Archive. */
export function createPlanetHostsClient(http: AxiosInstance): UpstreamClients['planetHosts'] {
  return {
    policy: {
      service: 'planet-hosts',
      ttlMs: 7 * DAY_MS,
      timeoutMs: 60_000,
      spacingMs: 1000,
      queueLimit: 1,
      retryDelayMs: HOUR_MS,
    },
    async fetchSnapshot({ nowMs, signal }) {
      const params = { format: 'json', query: QUERY };
      const response = await http.get<string>('/TAP/sync', { params, signal });
      const hosts = parsePlanetHosts(readSuccessBody(response, nowMs));
      if (hosts.length === 0) throw new UpstreamError('reply has no known host star');
      return {
        observedAtMs: nowMs,
        credit: 'NASA Exoplanet Archive (Caltech/IPAC)',
        data: { hosts },
      };
    },
  };
}

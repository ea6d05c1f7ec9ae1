import type * as live from '../../src/api/liveSchemas';
import type { GroundPosition } from '../../src/astronomy/geodesy';

/** A validated upstream reply in our own schema. */
export interface Snapshot<Data> {
  observedAtMs: number;
  credit: string;
  data: Data;
  /** Overrides the policy's `ttlMs`. */
  ttlMs?: number;
  /** The `Last-Modified` header, for the next conditional request. */
  lastModified?: string;
}

export interface UpstreamPolicy {
  /** Clients with the same service name share one queue and one back-off. */
  service: string;
  ttlMs: number;
  timeoutMs: number;
  /** The minimum interval between two fetches from the service, over all instances. */
  spacingMs: number;
  /** The number of fetches that may wait for the service; further ones are refused. */
  queueLimit: number;
  /** The minimum interval between a failed fetch and the next one for the same key. */
  retryDelayMs: number;
}

export interface FetchContext<Data> {
  nowMs: number;
  previous: Snapshot<Data> | null;
  signal: AbortSignal;
}

export interface UpstreamClient<Data, Parameter = null> {
  policy: UpstreamPolicy;
  /** Rejects unless the reply is valid. */
  fetchSnapshot(context: FetchContext<Data>, parameter: Parameter): Promise<Snapshot<Data>>;
}

/** A failed fetch. The message is logged, so it holds no URL, position or reply text. */
export class UpstreamError extends Error {
  constructor(
    message: string,
    /** How long no fetch goes to the service; `Infinity` until an operator resumes it. */
    readonly backOffMs = 0,
  ) {
    super(message);
  }
}

export type SatelliteGroup = 'stations' | 'visual';

export interface UpstreamClients {
  weather: UpstreamClient<live.Weather, GroundPosition>;
  /** Takes a whole-degree position. */
  planes: UpstreamClient<live.Planes, GroundPosition>;
  flight: UpstreamClient<live.Flight, string>;
  route: UpstreamClient<live.Route, string>;
  satellites: UpstreamClient<live.Satellites, SatelliteGroup>;
  kp: UpstreamClient<live.Kp>;
  /** Names each craft by its code. */
  deepSpaceNetwork: UpstreamClient<live.DeepSpaceNetwork>;
  /** Maps upper-case craft codes to names. */
  craftNames: UpstreamClient<Record<string, string>>;
  sun: UpstreamClient<live.SunImage>;
  nova: UpstreamClient<live.Nova>;
  planetHosts: UpstreamClient<live.PlanetHosts>;
}

export { createUpstreamClients } from './createUpstreamClients';
export { relayRoutes } from './relayRoutes';
export type { UpstreamClients } from './upstreamClient';

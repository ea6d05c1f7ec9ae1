import type { Services } from './services/services';

export function registerBackgroundWork(_services: Services): void {}

import type { Links } from '../../src/services/links';

export function createFakeLinks(): Links {
  return {};
}

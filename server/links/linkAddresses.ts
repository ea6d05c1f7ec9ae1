import { randomBytes } from 'node:crypto';

import type { LinkKind } from '../schema/links';

const PATH_PREFIXES: Record<LinkKind, string> = { sky: '/s/', moment: '/m/' };

export function generateLinkId(): string {
  return randomBytes(16).toString('base64url');
}

export function buildLinkPath(kind: LinkKind, id: string): string {
  return PATH_PREFIXES[kind] + id;
}

import type { UploadFile } from '../services/files';

import type { LiveApi } from './liveApi';
import type { CreatedLink, MomentPayload, RemoteMoment, SkyPayload } from './sharingSchemas';

/**
 * Creates and withdraws links. `idempotencyKey` is a UUID that identifies the link to its sender:
 * repeating a call with it returns the same link. Failures reject with ApiError.
 */
export interface SharingApi {
  createSky(idempotencyKey: string, payload: SkyPayload, poster: UploadFile): Promise<CreatedLink>;
  withdrawSky(idempotencyKey: string): Promise<void>;
  createMoment(idempotencyKey: string, payload: MomentPayload): Promise<CreatedLink>;
  withdrawMoment(idempotencyKey: string): Promise<void>;
  getMoment(id: string): Promise<RemoteMoment>;
}

export interface SkyApi extends SharingApi, LiveApi {}

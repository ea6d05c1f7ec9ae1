import { ApiError } from '../../api/apiError';
import type { CreatedLink, MomentPayload, SkyPayload } from '../../api/sharingSchemas';
import type { SharingApi } from '../../api/skyApi';
import type { Clock } from '../../services/clock';
import type { Connectivity } from '../../services/connectivity';
import type { Files } from '../../services/files';
import {
  type Delivery,
  type DeliveryReference,
  recordAttempt,
} from '../../storage/deliveryRepository';
import type { SharedMoment } from '../../storage/schema/sharedMoments';
import { findMoment } from '../../storage/sharedMomentRepository';
import { findSharedSky, type SharedSkyWithPoster } from '../../storage/sharedSkyRepository';
import type { Storage } from '../../storage/storage';

export interface UploadDependencies {
  storage: Storage;
  files: Files;
  skyApi: SharingApi;
  clock: Clock;
  connectivity: Connectivity;
}

function buildSkyPayload({ poster, ...sky }: SharedSkyWithPoster): SkyPayload {
  return {
    title: poster.title,
    skyTime: new Date(poster.timeMs).toISOString(),
    townId: poster.townId,
    language: poster.language,
    recipientLabel: sky.recipientLabel,
    message: sky.message,
    objectId: poster.objectId ?? undefined,
    senderName: poster.userName || undefined,
    recipientTownId: sky.recipientTownId ?? undefined,
  };
}

function buildMomentPayload(moment: SharedMoment): MomentPayload {
  return {
    personLabel: moment.personLabel,
    startsAt: new Date(moment.startsAtMs).toISOString(),
    townId: moment.townId,
    personTownId: moment.personTownId,
    language: moment.language,
    senderName: moment.senderName ?? undefined,
    objectId: moment.objectId ?? undefined,
  };
}

/** An error other than ApiError is a reply that is not ours, such as a hotspot's login page. */
function describeFailure(error: unknown): Partial<Delivery> {
  if (!(error instanceof ApiError)) return { failureCode: 'invalid_response' };
  return { deliveryState: error.isRetryable ? 'pending' : 'failed', failureCode: error.code };
}

async function attemptRequest(
  { connectivity, clock }: UploadDependencies,
  sendRequest: () => Promise<CreatedLink>,
): Promise<Partial<Delivery>> {
  if (!(await connectivity.isOnline())) return { failureCode: 'offline' };
  return sendRequest().then(
    ({ id, link, expiresAt }) => ({
      deliveryState: 'sent',
      failureCode: null,
      remoteId: id,
      link,
      sentAtMs: clock.getTimeMs(),
      expiresAtMs: Date.parse(expiresAt),
    }),
    describeFailure,
  );
}

async function attemptSkyUpload(
  dependencies: UploadDependencies,
  sky: SharedSkyWithPoster,
  idempotencyKey: string,
): Promise<Partial<Delivery>> {
  const { documents } = dependencies.files;
  const { imagePath } = sky.poster;
  if ((await documents.findUri(imagePath)) === null)
    return { deliveryState: 'failed', failureCode: 'poster_missing' };
  const poster = await documents.getUploadFile(imagePath, 'image/jpeg');
  return attemptRequest(dependencies, () =>
    dependencies.skyApi.createSky(idempotencyKey, buildSkyPayload(sky), poster),
  );
}

/** Makes one attempt to upload a pending record and stores the outcome. Other states are ignored. */
export async function uploadRecord(
  dependencies: UploadDependencies,
  { kind, id }: DeliveryReference,
): Promise<void> {
  const { storage, skyApi } = dependencies;
  const record = await (kind === 'sky' ? findSharedSky(storage, id) : findMoment(storage, id));
  if (record?.deliveryState !== 'pending' || !record.idempotencyKey) return;

  const { idempotencyKey } = record;
  const outcome =
    'poster' in record
      ? await attemptSkyUpload(dependencies, record, idempotencyKey)
      : await attemptRequest(dependencies, () =>
          skyApi.createMoment(idempotencyKey, buildMomentPayload(record)),
        );
  await recordAttempt(storage, kind, idempotencyKey, outcome);
}

import { ApiError } from '../../api/apiError';
import { linkIdSchema } from '../../api/sharingSchemas';
import type { SharingApi } from '../../api/skyApi';
import { createSiteFromTown } from '../../astronomy/townSite';
import { getTown } from '../../catalog/towns';
import { i18n } from '../../i18n';
import type { Clock } from '../../services/clock';
import type { System } from '../../services/system';
import { DRAFT_DELIVERY } from '../../storage/deliveryRepository';
import { addReceivedMoment, findMomentByRemoteId } from '../../storage/sharedMomentRepository';
import type { Storage } from '../../storage/storage';

export type ImportProblem = 'unreachable' | 'expired' | 'withdrawn' | 'unknown' | 'unsupported';

interface ImportServices {
  skyApi: SharingApi;
  clock: Clock;
  system: System;
}

function classifyFailure(error: unknown): ImportProblem {
  if (!(error instanceof ApiError) || error.isRetryable) return 'unreachable';
  return error.code === 'expired' || error.code === 'withdrawn' ? error.code : 'unknown';
}

/**
 * Stores the moment behind a link, seen from the recipient's side, and returns its local id. A
 * moment that is already stored needs no request. Rejects only if the storage fails.
 */
export async function importMoment(
  storage: Storage,
  { skyApi, clock, system }: ImportServices,
  remoteId: string,
): Promise<{ momentId: string } | { problem: ImportProblem }> {
  if (!linkIdSchema.safeParse(remoteId).success) return { problem: 'unknown' };
  const storedMoment = await findMomentByRemoteId(storage, remoteId);
  if (storedMoment) return { momentId: storedMoment.id };

  const remote = await skyApi.getMoment(remoteId).catch(classifyFailure);
  if (typeof remote === 'string') return { problem: remote };
  const senderTown = getTown(remote.townId);
  if (!senderTown || !getTown(remote.personTownId)) return { problem: 'unsupported' };

  const createdAtMs = clock.getTimeMs();
  const label = remote.senderName ?? i18n.t('moments.unnamedSender');
  const momentId = await addReceivedMoment(
    storage,
    {
      ...DRAFT_DELIVERY,
      id: system.createUuid(),
      isReceived: true,
      deliveryState: 'sent',
      remoteId,
      link: remote.link,
      expiresAtMs: Date.parse(remote.expiresAt),
      startsAtMs: Date.parse(remote.startsAt),
      townId: remote.personTownId,
      personTownId: remote.townId,
      personLabel: label,
      objectId: remote.objectId ?? null,
      language: remote.language,
      senderName: null,
      createdAtMs,
    },
    { id: system.createUuid(), label, ...createSiteFromTown(senderTown), createdAtMs },
  );
  return { momentId };
}

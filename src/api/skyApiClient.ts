import type { AxiosInstance, AxiosRequestConfig } from 'axios';

import { createHttpClient } from './httpClient';
import { createLiveApi } from './liveApi';
import { createdLinkSchema, remoteMomentSchema } from './sharingSchemas';
import type { SharingApi, SkyApi } from './skyApi';

function buildKeyConfig(idempotencyKey: string): AxiosRequestConfig {
  return { headers: { 'Idempotency-Key': idempotencyKey } };
}

function createSharingApi(client: AxiosInstance): SharingApi {
  return {
    async createSky(idempotencyKey, payload, poster) {
      const form = new FormData();
      form.append('payload', JSON.stringify(payload));
      // The DOM typings of FormData lack React Native's file reference.
      form.append('poster', poster as Blob);
      const response = await client.post('/skies', form, buildKeyConfig(idempotencyKey));
      return createdLinkSchema.parse(response.data);
    },
    async withdrawSky(idempotencyKey) {
      await client.delete('/skies', buildKeyConfig(idempotencyKey));
    },
    async createMoment(idempotencyKey, payload) {
      const response = await client.post('/moments', payload, buildKeyConfig(idempotencyKey));
      return createdLinkSchema.parse(response.data);
    },
    async withdrawMoment(idempotencyKey) {
      await client.delete('/moments', buildKeyConfig(idempotencyKey));
    },
    async getMoment(id) {
      const response = await client.get(`/moments/${encodeURIComponent(id)}`);
      return remoteMomentSchema.parse(response.data);
    },
  };
}

export function createSkyApi(baseUrl: string, timeoutMs?: number): SkyApi {
  const client = createHttpClient(baseUrl, timeoutMs);
  return { ...createSharingApi(client), ...createLiveApi(client) };
}

import sharp from 'sharp';

import type { MomentPayload, SkyPayload } from '../src/api/sharingSchemas';

export const TOWN_IDS = { istanbul: 745044, lisbon: 2267057, berlin: 2950159, auckland: 2193733 };

export const SKY_PAYLOAD: SkyPayload = {
  title: 'Jupiter over the Bosphorus',
  skyTime: '2027-01-15T19:00:00.000Z',
  townId: TOWN_IDS.istanbul,
  language: 'en',
  recipientLabel: 'Deniz',
  message: 'Go and say hello for me.',
  objectId: 'jupiter',
  senderName: 'Elif',
};

export const MOMENT_PAYLOAD: MomentPayload = {
  personLabel: 'Inês',
  startsAt: '2027-01-15T20:00:00.000Z',
  townId: TOWN_IDS.istanbul,
  personTownId: TOWN_IDS.lisbon,
  language: 'en',
  senderName: 'Elif',
  objectId: 'moon',
};

export function createPosterImage({ width = 1080, height = 1920, background = '#071225' } = {}) {
  return sharp({ create: { width, height, channels: 3, background } });
}

export function convertToBlob(bytes: Buffer) {
  return new Blob([new Uint8Array(bytes)], { type: 'image/jpeg' });
}

export function buildSkyForm(payload: unknown, poster: Buffer) {
  const form = new FormData();
  form.append('payload', JSON.stringify(payload));
  form.append('poster', convertToBlob(poster), 'poster.jpg');
  return form;
}

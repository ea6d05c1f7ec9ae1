import { z } from 'zod';

import { MAXIMUM_YEAR, MINIMUM_YEAR } from '../astronomy/supportedYears';
import { DAY_MS } from '../astronomy/units';
import { countCharacters } from '../text/graphemes';
import { LANGUAGES } from '../text/language';

export const TEXT_LIMITS = { title: 60, label: 40, senderName: 30, message: 280 } as const;
export const POSTER_LIMITS = { widthPx: 1080, heightPx: 1920, byteCount: 8 * 1024 * 1024 } as const;

export const LINK_LIFETIME_MS = 30 * DAY_MS;
export const MOMENT_MAX_LEAD_MS = 366 * DAY_MS;

/** Above the longest emoji sequence. Bounds text that stacks combining marks on few characters. */
const MAX_CODE_UNITS_PER_CHARACTER = 16;

/** Control characters other than tab and line feed, and unpaired surrogates. */
const INVALID_CHARACTER = /[\0-\x08\x0B-\x1F\x7F-\x9F\uD800-\uDFFF]/u;

function createTextSchema(maxCharacters: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(maxCharacters * MAX_CODE_UNITS_PER_CHARACTER, { abort: true })
    .refine(
      (text) => countCharacters(text) <= maxCharacters,
      `Expected at most ${maxCharacters} characters`,
    )
    .refine((text) => !INVALID_CHARACTER.test(text), 'Expected no control characters');
}

function createLineSchema(maxCharacters: number): z.ZodString {
  return createTextSchema(maxCharacters)
    .min(1)
    .regex(/^[^\n]*$/, 'Expected a single line');
}

export const labelSchema = createLineSchema(TEXT_LIMITS.label);
export const senderNameSchema = createLineSchema(TEXT_LIMITS.senderName);
export const messageSchema = createTextSchema(TEXT_LIMITS.message);

const instantSchema = z.iso.datetime({ offset: true });
const townIdSchema = z.int().positive();
const objectIdSchema = z.string().regex(/^[\w~+.-]{1,64}$/, 'Expected an object id');

/** The supported years are local, so each bound allows a day for the zone offset. */
const MIN_SKY_TIME_MS = Date.UTC(MINIMUM_YEAR, 0) - DAY_MS;
const MAX_SKY_TIME_MS = Date.UTC(MAXIMUM_YEAR + 1, 0) + DAY_MS;

const skyTimeSchema = instantSchema.refine(
  (time) => Date.parse(time) >= MIN_SKY_TIME_MS && Date.parse(time) < MAX_SKY_TIME_MS,
  `Expected a date from ${MINIMUM_YEAR} to ${MAXIMUM_YEAR}`,
);

/** 128 bits in base64url. */
export const linkIdSchema = z.string().regex(/^[\w-]{22}$/, 'Expected a link id');

export const skyPayloadSchema = z.strictObject({
  title: createLineSchema(TEXT_LIMITS.title),
  skyTime: skyTimeSchema,
  townId: townIdSchema,
  language: z.enum(LANGUAGES),
  recipientLabel: labelSchema,
  message: messageSchema,
  objectId: objectIdSchema.optional(),
  senderName: senderNameSchema.optional(),
  recipientTownId: townIdSchema.optional(),
});

export const momentPayloadSchema = z.strictObject({
  personLabel: labelSchema,
  startsAt: instantSchema,
  townId: townIdSchema,
  personTownId: townIdSchema,
  language: z.enum(LANGUAGES),
  senderName: senderNameSchema.optional(),
  objectId: objectIdSchema.optional(),
});

export const createdLinkSchema = z.object({
  id: linkIdSchema,
  link: z.url(),
  expiresAt: instantSchema,
});

export const remoteMomentSchema = z.object({
  ...momentPayloadSchema.shape,
  ...createdLinkSchema.shape,
});

export const errorBodySchema = z.object({ code: z.string(), message: z.string() });

export type SkyPayload = z.infer<typeof skyPayloadSchema>;
export type MomentPayload = z.infer<typeof momentPayloadSchema>;
export type CreatedLink = z.infer<typeof createdLinkSchema>;
export type RemoteMoment = z.infer<typeof remoteMomentSchema>;

import { sql } from 'drizzle-orm';
import { z } from 'zod';

import type { Site } from '../astronomy/observer';
import { LANGUAGES } from '../text/language';

import { settings } from './schema/settings';
import type { Storage } from './storage';

const siteSchema: z.ZodType<Site> = z.object({
  latitudeDeg: z.number().min(-90).max(90),
  longitudeDeg: z.number().min(-180).max(180),
  elevationM: z.number(),
  townId: z.int(),
  townName: z.string(),
  timeZone: z.string(),
});

const settingsSchema = z.object({
  liveOn: z.boolean(),
  /** Null follows the phone's language. */
  language: z.enum(LANGUAGES).nullable(),
  nightVision: z.boolean(),
  sounds: z.boolean(),
  speak: z.boolean(),
  units: z.enum(['metric', 'imperial']),
  /** Null uses the night-lights raster. */
  skyDarkness: z.enum(['city', 'suburb', 'rural', 'dark']).nullable(),
  invisibleLayer: z.boolean(),
  planesLayer: z.boolean(),
  satellitesLayer: z.boolean(),
  planetHostsLayer: z.boolean(),
  manualTownId: z.int().nullable(),
  lastSite: siteSchema.nullable(),
  /** When the widgets' timeline was last built, and a key of the inputs that it was built from. */
  lastWidgetUpdate: z.object({ timeMs: z.number(), inputKey: z.string() }).nullable(),
});

export type Settings = z.infer<typeof settingsSchema>;

/** Returns the stored settings. A missing or invalid value is omitted, so its default applies. */
export async function readSettings(storage: Storage): Promise<Partial<Settings>> {
  const rows = await storage.read((queries) => queries.select().from(settings));
  const storedValues = new Map(rows.map(({ key, value }) => [key, value]));
  const validEntries = Object.entries(settingsSchema.shape).flatMap(([key, schema]) => {
    const result = schema.safeParse(storedValues.get(key));
    return result.success ? [[key, result.data] as const] : [];
  });
  return Object.fromEntries(validEntries);
}

export async function writeSettings(storage: Storage, patch: Partial<Settings>): Promise<void> {
  const rows = Object.entries(patch)
    .filter(([, value]) => value !== undefined)
    .map(([key, value]) => ({ key, value }));
  if (rows.length === 0) return;
  await storage.write((queries) =>
    queries
      .insert(settings)
      .values(rows)
      .onConflictDoUpdate({ target: settings.key, set: { value: sql`excluded.value` } }),
  );
}

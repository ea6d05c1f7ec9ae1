import { z } from 'zod';

import { SCHEMA_VERSION } from '../migrate';

export const BACKUP_FORMAT = 'starthread-backup';

/** Rows are written as the schema has them, so each migration starts a new backup version. */
export const BACKUP_VERSION = SCHEMA_VERSION;

/** One directory and an image name: a backup can address no other file, the database included. */
export const imagePathSchema = z.string().regex(/^[\w-]+\/[\w-]+\.(jpg|png)$/);

export const headerSchema = z.object({ format: z.literal(BACKUP_FORMAT), version: z.int().min(1) });

export const entrySchema = z.discriminatedUnion('type', [
  z.object({ type: z.literal('record'), table: z.string(), row: z.unknown() }),
  z.object({ type: z.literal('image'), path: imagePathSchema, base64: z.string() }),
  z.object({ type: z.literal('end'), checksum: z.int() }),
]);

export type BackupEntry = z.infer<typeof entrySchema>;

export type Row = Record<string, unknown>;

export type BackupRejection = 'foreign' | 'newerVersion' | 'truncated' | 'damaged';

export class InvalidBackupError extends Error {
  readonly reason: BackupRejection;

  constructor(reason: BackupRejection, message: string) {
    super(message);
    this.name = 'InvalidBackupError';
    this.reason = reason;
  }
}

/** The values of the row's `*Path` columns, each relative to the document directory. */
export function listImagePaths(row: Row): string[] {
  return Object.entries(row).flatMap(([columnName, value]) =>
    columnName.endsWith('Path') && typeof value === 'string' ? [value] : [],
  );
}

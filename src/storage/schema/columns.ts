import { integer, real, text } from 'drizzle-orm/sqlite-core';

/** The columns of a `Site`, so that a row with them can be used as one. */
export const siteColumns = {
  latitudeDeg: real().notNull(),
  longitudeDeg: real().notNull(),
  elevationM: real().notNull(),
  townId: integer().notNull(),
  townName: text().notNull(),
  timeZone: text().notNull(),
};

const DELIVERY_STATES = ['draft', 'pending', 'sent', 'failed', 'expired'] as const;

/** The columns of a record that is uploaded in exchange for a link. */
export const deliveryColumns = {
  deliveryState: text({ enum: DELIVERY_STATES }).notNull(),
  /** Null if this phone never queued the record: a new draft, or a received moment. */
  idempotencyKey: text(),
  /** The `ApiError` code of the last attempt, if it failed. */
  failureCode: text(),
  remoteId: text(),
  link: text(),
  sentAtMs: integer(),
  /** When the link was first handed to the share sheet. */
  sharedAtMs: integer(),
  expiresAtMs: integer(),
};

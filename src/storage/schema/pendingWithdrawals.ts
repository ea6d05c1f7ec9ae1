import { sqliteTable, text } from 'drizzle-orm/sqlite-core';

/** Links whose record was deleted here, until the server confirms that it erased them. */
export const pendingWithdrawals = sqliteTable('pending_withdrawals', {
  idempotencyKey: text().primaryKey(),
  kind: text({ enum: ['sky', 'moment'] }).notNull(),
});

export type PendingWithdrawal = typeof pendingWithdrawals.$inferSelect;

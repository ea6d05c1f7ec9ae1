import { desc, eq } from 'drizzle-orm';

import { andromedaMessages, type AndromedaMessage } from './schema/andromedaMessages';
import type { Storage } from './storage';

/** Inserts `message`, or updates the text of the row with its id and keeps that row's `sentAtMs`. */
export async function saveAndromedaMessage(
  storage: Storage,
  message: AndromedaMessage,
): Promise<void> {
  await storage.write((queries) =>
    queries
      .insert(andromedaMessages)
      .values(message)
      .onConflictDoUpdate({ target: andromedaMessages.id, set: { text: message.text } }),
  );
}

/** Newest first. */
export function listAndromedaMessages(storage: Storage): Promise<AndromedaMessage[]> {
  return storage.read((queries) =>
    queries.select().from(andromedaMessages).orderBy(desc(andromedaMessages.sentAtMs)),
  );
}

export async function deleteAndromedaMessage(storage: Storage, id: string): Promise<void> {
  await storage.write((queries) =>
    queries.delete(andromedaMessages).where(eq(andromedaMessages.id, id)),
  );
}

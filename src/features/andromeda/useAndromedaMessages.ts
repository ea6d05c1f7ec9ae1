import { type StoredQuery, useStoredQuery } from '../../state/useStoredQuery';
import { listAndromedaMessages } from '../../storage/andromedaRepository';
import { type AndromedaMessage, andromedaMessages } from '../../storage/schema/andromedaMessages';

const MESSAGE_TABLES = [andromedaMessages];

/** Newest first. */
export function useAndromedaMessages(): StoredQuery<AndromedaMessage[]> {
  return useStoredQuery(MESSAGE_TABLES, listAndromedaMessages);
}

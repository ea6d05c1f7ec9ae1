import type { Town } from '../../catalog/towns';

// Route parameters must be serialisable, so the picker reaches its field by id.
const listenersByFieldId = new Map<string, (town: Town) => void>();

/** Calls `listener` when a town is chosen for the field. Returns the unsubscriber. */
export function subscribeToTownChoice(fieldId: string, listener: (town: Town) => void): () => void {
  listenersByFieldId.set(fieldId, listener);
  return () => void listenersByFieldId.delete(fieldId);
}

export function submitTownChoice(fieldId: string, town: Town): void {
  listenersByFieldId.get(fieldId)?.(town);
}

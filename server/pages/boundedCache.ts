/** Returns the value stored under `key`, or computes and stores it. */
type CacheLookup<Value> = (key: string, computeValue: () => Value) => Value;

/** An in-memory cache that is emptied when it holds `maxEntryCount` entries. */
export function createBoundedCache<Value extends object>(
  maxEntryCount: number,
): CacheLookup<Value> {
  const entries = new Map<string, Value>();
  return (key, computeValue) => {
    if (entries.size >= maxEntryCount) entries.clear();
    const value = entries.get(key) ?? computeValue();
    entries.set(key, value);
    return value;
  };
}

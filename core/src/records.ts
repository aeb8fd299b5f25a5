/** Builds a record with one entry per key, keeping the key type. */
export const buildRecord = <Key extends string, Value>(
  keys: readonly Key[],
  getValue: (key: Key) => Value,
): Record<Key, Value> => {
  const record = {} as Record<Key, Value>;
  for (const key of keys) {
    record[key] = getValue(key);
  }
  return record;
};

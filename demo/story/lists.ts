export function named<Thing extends { name: string }>(things: readonly Thing[], name: string) {
  const found = things.find((thing) => thing.name === name);
  if (!found) throw new Error(`The demo has nothing named ${name}`);
  return found;
}

/** Makes a value for each key, one after another. */
export async function keyed<Key extends string, Value>(
  keys: readonly Key[],
  make: (key: Key) => Value | Promise<Value>,
) {
  const values = {} as Record<Key, Value>;
  for (const key of keys) values[key] = await make(key);
  return values;
}

/** The request of an action that needs only its record. */
export const on = ({ id }: { id: string }) => ({ params: { id }, body: {} });

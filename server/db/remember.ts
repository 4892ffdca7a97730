/** Works a value out once for each object, and lets it go with the object. */
export function rememberEach<Key extends object, Value>(workOut: (key: Key) => Value) {
  const known = new WeakMap<Key, Value>();
  return (key: Key): Value => {
    let value = known.get(key);
    if (value === undefined) known.set(key, (value = workOut(key)));
    return value;
  };
}

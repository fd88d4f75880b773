/** Caches `computeValue(object)` for the lifetime of `object`, which must be immutable. */
export function memoizeByObject(computeValue) {
  const cache = new WeakMap();
  return (object) => {
    let value = cache.get(object);
    if (value === undefined) {
      value = computeValue(object);
      cache.set(object, value);
    }
    return value;
  };
}

/** Returns a copy of `values`, ascending by the text of each of `keys` in turn. */
export function sortByKeys(values, keys) {
  return values.slice().sort((a, b) => {
    for (let index = 0; index < keys.length; index += 1) {
      const key = keys[index];
      if (a[key] !== b[key]) return a[key] < b[key] ? -1 : 1;
    }
    return 0;
  });
}

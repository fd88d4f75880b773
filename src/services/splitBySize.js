/** Splits `values`, in order, into groups of at most `maxSize`. A larger value is its own group. */
export function splitBySize(values, maxSize, getSize = () => 1) {
  const groups = [];
  let groupSize = Infinity;
  for (const value of values) {
    const size = getSize(value);
    if (groupSize + size > maxSize) {
      groups.push([]);
      groupSize = 0;
    }
    groups[groups.length - 1].push(value);
    groupSize += size;
  }
  return groups;
}

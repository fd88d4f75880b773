// The arithmetic of the charts. Positions and sizes are in dp on screen and in px in a PDF.

const TARGET_RADIUS = 24;

/**
 * Returns `{ min, max, ticks }`. The axis spans the default range, extended by whole steps until it
 * holds all `values`. `step` doubles until at most `maxTickCount` ticks remain.
 */
export function createAxis(values, { min: defaultMin, max: defaultMax, step, maxTickCount = 7 }) {
  const countSteps = (distance) => Math.ceil(distance / step);
  const min = defaultMin - step * countSteps(defaultMin - Math.min(defaultMin, ...values));
  const max = defaultMax + step * countSteps(Math.max(defaultMax, ...values) - defaultMax);
  let tickStep = step;
  while ((max - min) / tickStep >= maxTickCount) tickStep *= 2;
  const tickCount = Math.floor((max - min) / tickStep) + 1;
  return {
    min,
    max,
    ticks: Array.from({ length: tickCount }, (_, index) => min + index * tickStep),
  };
}

/** Returns the linear function that maps the axis's `min` to `start` and its `max` to `end`. */
export function createScale({ min, max }, start, end) {
  return (value) => Math.round((start + ((value - min) / (max - min)) * (end - start)) * 10) / 10;
}

/** Returns the outline `[{ x, y }]` of the area between `low` and `high` of each `{ x, low, high }`. */
export function createBandPolygon(samples) {
  return [
    ...samples.map(({ x, high }) => ({ x, y: high })),
    ...samples.map(({ x, low }) => ({ x, y: low })).reverse(),
  ];
}

/**
 * Returns the columns `[{ left, width, items }]` that receive presses, for `items` in ascending
 * position. Columns never overlap, and items too close for a finger to separate share one.
 */
export function listTouchTargets(items, getPosition) {
  const groups = [];
  items.forEach((item) => {
    const position = getPosition(item);
    const group = groups[groups.length - 1];
    if (group && position - group.end < TARGET_RADIUS) {
      group.items.push(item);
      group.end = position;
    } else {
      groups.push({ start: position, end: position, items: [item] });
    }
  });
  return groups.map((group, index) => {
    const previousEnd = groups[index - 1]?.end ?? -Infinity;
    const nextStart = groups[index + 1]?.start ?? Infinity;
    const left = Math.max(group.start - TARGET_RADIUS, (previousEnd + group.start) / 2);
    const right = Math.min(group.end + TARGET_RADIUS, (group.end + nextStart) / 2);
    return { left, width: right - left, items: group.items };
  });
}

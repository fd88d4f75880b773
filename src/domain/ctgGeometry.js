// The geometry of a CTG trace, in dp. A box of the grid is a square of 1 minute by 20 bpm, the
// proportions of paper at 1 cm/min, so a deceleration has the same shape on every screen.

const BOX_SEC = 60;
const BOX_BPM = 20;
const PAPER_RANGE = { minBpm: 50, maxBpm: 210 };
/** FIGO 2015 */
const NORMAL_BASELINE_RANGE = { minBpm: 110, maxBpm: 160 };
const MAX_TOCO = 100;
const TOCO_TICKS = [0, 50, MAX_TOCO];
const TOCO_BOX_COUNT = 2.5;
const TOP_MARGIN = 8;
const PANEL_GAP = 32;
const TIME_AXIS_HEIGHT = 28;
const MIN_BOX_SIZE = 18;
const MAX_BOX_SIZE = 56;
/** Tiles that are drawn beyond each edge of the viewport, so that scrolling shows no blank. */
const OVERSCAN_TILE_COUNT = 1;
/** At odd minutes, no label lies on the edge of a tile. */
const TIME_LABEL_OFFSETS_SEC = [60, 180, 300];

export const TILE_SEC = 360;
export const DEFAULT_BOX_SIZE = 28;

const roundCoordinate = (value) => Math.round(value * 100) / 100;

function listSteps(start, end, step) {
  const length = Math.floor((end - start) / step) + 1;
  return Array.from({ length }, (_, index) => start + index * step);
}

/** Returns `{ min, max }` of `values[start:end]`, or null if all of them are null. */
function findExtremes(values, start, end) {
  let min = Infinity;
  let max = -Infinity;
  for (let index = start; index < end; index += 1) {
    const value = values[index];
    if (value === null) continue;
    if (value < min) min = value;
    if (value > max) max = value;
  }
  return min <= max ? { min, max } : null;
}

/** Returns the paper's range, extended by whole boxes so that no value of `fhr` is cut off. */
export function getFhrRange(fhr) {
  const { minBpm, maxBpm } = PAPER_RANGE;
  const extremes = findExtremes(fhr, 0, fhr.length);
  if (!extremes) return PAPER_RANGE;
  const roundUpToBoxes = (excessBpm) => Math.max(0, Math.ceil(excessBpm / BOX_BPM)) * BOX_BPM;
  return {
    minBpm: minBpm - roundUpToBoxes(minBpm - extremes.min),
    maxBpm: maxBpm + roundUpToBoxes(extremes.max - maxBpm),
  };
}

/** Returns the box size at which the paper fills `height`, within the readable sizes. */
export function fitBoxSize({ minBpm, maxBpm }, height) {
  const boxCount = (maxBpm - minBpm) / BOX_BPM + TOCO_BOX_COUNT;
  const boxSize = Math.floor((height - TOP_MARGIN - PANEL_GAP - TIME_AXIS_HEIGHT) / boxCount);
  return Math.min(Math.max(boxSize, MIN_BOX_SIZE), MAX_BOX_SIZE);
}

function buildPanelGrid(ticks, boxSize, width) {
  const rows = ticks.map(({ y }) => `M0 ${y}H${width}`);
  const columns = listSteps(0, width, boxSize).map((x) => `M${x} ${ticks[0].y}V${ticks.at(-1).y}`);
  return [...rows, ...columns].join('');
}

/** Returns the scales, the axis ticks and the grid that every tile shares. */
export function layOutPaper({ minBpm, maxBpm }, boxSize) {
  const fhrBottom = TOP_MARGIN + ((maxBpm - minBpm) / BOX_BPM) * boxSize;
  const tocoHeight = TOCO_BOX_COUNT * boxSize;
  const tocoBottom = fhrBottom + PANEL_GAP + tocoHeight;
  const tileWidth = (TILE_SEC / BOX_SEC) * boxSize;
  const getFhrY = (bpm) => fhrBottom - ((bpm - minBpm) / BOX_BPM) * boxSize;
  // Uterine activity has no absolute scale, and a monitor's pen also stops at 100.
  const getTocoY = (toco) => tocoBottom - (Math.min(toco, MAX_TOCO) / MAX_TOCO) * tocoHeight;
  const fhrTicks = listSteps(minBpm, maxBpm, BOX_BPM).map((value) => ({
    value,
    y: getFhrY(value),
  }));
  const tocoTicks = TOCO_TICKS.map((value) => ({ value, y: getTocoY(value) }));
  const normalTop = getFhrY(NORMAL_BASELINE_RANGE.maxBpm);

  return {
    secondWidth: boxSize / BOX_SEC,
    tileWidth,
    height: tocoBottom + TIME_AXIS_HEIGHT,
    fhrTop: TOP_MARGIN,
    fhrBottom,
    tocoTop: tocoBottom - tocoHeight,
    tocoBottom,
    getFhrY,
    getTocoY,
    ticks: [...fhrTicks, ...tocoTicks],
    gridPath: [fhrTicks, tocoTicks]
      .map((ticks) => buildPanelGrid(ticks, boxSize, tileWidth))
      .join(''),
    normalBand: { y: normalTop, height: getFhrY(NORMAL_BASELINE_RANGE.minBpm) - normalTop },
  };
}

/** Returns the indexes of the tiles to draw for a window. The paper fills it beyond a short trace. */
export function listVisibleTiles({ startSec, windowSec, durationSec }) {
  const lastTileIndex = Math.ceil(Math.max(durationSec, windowSec) / TILE_SEC) - 1;
  const startIndex = Math.floor(startSec / TILE_SEC) - OVERSCAN_TILE_COUNT;
  const endIndex = Math.floor((startSec + windowSec) / TILE_SEC) + OVERSCAN_TILE_COUNT;
  return listSteps(Math.max(startIndex, 0), Math.min(endIndex, lastTileIndex), 1);
}

/** `values` are one a second. A null value ends a subpath, so signal loss is a gap. */
function buildLinePath(values, secondWidth, getY) {
  let path = '';
  let isInGap = true;
  values.forEach((value, second) => {
    if (value !== null) {
      const point = `${roundCoordinate(second * secondWidth)} ${roundCoordinate(getY(value))}`;
      // The line to its own start draws an isolated sample as a dot.
      path += isInGap ? `M${point}L${point}` : `L${point}`;
    }
    isInGap = value === null;
  });
  return path;
}

/** Returns the SVG paths, deceleration marks and time labels of a tile, relative to its left edge. */
export function buildTile(trace, paper, tileIndex) {
  const { secondWidth, getFhrY, getTocoY } = paper;
  const startSec = tileIndex * TILE_SEC;
  // The first sample of the next tile joins the two lines.
  const sliceSeries = (series) => series.slice(startSec, startSec + TILE_SEC + 1);
  const fhr = sliceSeries(trace.fhr);
  // Across signal loss, the baseline would look like a recorded heart rate.
  const baseline = sliceSeries(trace.baselineSeriesBpm).map((bpm, index) =>
    fhr[index] === null ? null : bpm,
  );
  return {
    fhrPath: buildLinePath(fhr, secondWidth, getFhrY),
    baselinePath: buildLinePath(baseline, secondWidth, getFhrY),
    tocoPath: buildLinePath(sliceSeries(trace.toco), secondWidth, getTocoY),
    decelerations: trace.decelerations
      .filter((event) => event.endSec > startSec && event.startSec < startSec + TILE_SEC)
      .map((event) => ({
        x: (event.startSec - startSec) * secondWidth,
        width: (event.endSec - event.startSec) * secondWidth,
      })),
    timeLabels: TIME_LABEL_OFFSETS_SEC.map((offsetSec) => ({
      second: startSec + offsetSec,
      x: offsetSec * secondWidth,
    })),
  };
}

/** Returns the path of the whole `fhr`. Each column spans its extremes, so no deceleration is lost. */
export function buildOverviewPath(fhr, { width, height }) {
  const { minBpm, maxBpm } = getFhrRange(fhr);
  const getY = (bpm) => roundCoordinate(((maxBpm - bpm) / (maxBpm - minBpm)) * height);
  const columnSec = Math.ceil(fhr.length / width);
  let path = '';
  let isInGap = true;
  for (let second = 0; second < fhr.length; second += columnSec) {
    const extremes = findExtremes(fhr, second, Math.min(second + columnSec, fhr.length));
    if (extremes) {
      const x = roundCoordinate((second / fhr.length) * width);
      path += `${isInGap ? 'M' : 'L'}${x} ${getY(extremes.max)}V${getY(extremes.min)}`;
    }
    isInGap = !extremes;
  }
  return path;
}

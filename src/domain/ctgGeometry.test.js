import {
  buildOverviewPath,
  buildTile,
  fitBoxSize,
  getFhrRange,
  layOutPaper,
  listVisibleTiles,
  TILE_SEC,
} from './ctgGeometry';

const RANGE = { minBpm: 50, maxBpm: 210 };
/** With this box size, x is the second and 1 bpm is 3 dp. */
const PAPER = layOutPaper(RANGE, 60);

function buildTrace(overrides) {
  return { fhr: [], toco: [], baselineSeriesBpm: [], decelerations: [], ...overrides };
}

const countSubpaths = (path) => path.split('M').length - 1;

test('one minute is as wide as 20 bpm is high', () => {
  const paper = layOutPaper(RANGE, 28);

  expect(paper.getFhrY(120) - paper.getFhrY(140)).toBeCloseTo(60 * paper.secondWidth);
});

test('the range is 50 to 210 bpm for a trace without FHR', () => {
  expect(getFhrRange([null, null])).toEqual(RANGE);
});

test('the range grows by whole boxes to include every rate', () => {
  expect(getFhrRange([45, null, 235])).toEqual({ minBpm: 30, maxBpm: 250 });
});

test('the fitted paper is no higher than a landscape screen allows', () => {
  expect(layOutPaper(RANGE, fitBoxSize(RANGE, 280)).height).toBeLessThanOrEqual(280);
});

test('signal loss splits the line instead of joining its ends', () => {
  const { fhrPath } = buildTile(buildTrace({ fhr: [140, 141, null, null, 139, 140] }), PAPER, 0);

  expect(countSubpaths(fhrPath)).toBe(2);
});

test('the baseline is not drawn across signal loss', () => {
  const trace = buildTrace({ fhr: [140, null, 140], baselineSeriesBpm: [140, 140, 140] });

  expect(countSubpaths(buildTile(trace, PAPER, 0).baselinePath)).toBe(2);
});

test('an isolated sample is drawn as a dot', () => {
  const y = PAPER.getFhrY(140);

  expect(buildTile(buildTrace({ fhr: [null, 140, null] }), PAPER, 0).fhrPath).toBe(
    `M1 ${y}L1 ${y}`,
  );
});

test("a tile's line ends at the first sample of the next tile", () => {
  const fhr = [...Array(TILE_SEC).fill(140), 150, 160];

  const { fhrPath } = buildTile(buildTrace({ fhr }), PAPER, 0);

  expect(fhrPath.split('L').at(-1)).toBe(`${PAPER.tileWidth} ${PAPER.getFhrY(150)}`);
});

test('a deceleration across an edge is marked in both tiles and no other', () => {
  const trace = buildTrace({ decelerations: [{ startSec: 340, endSec: 400 }] });

  const marks = [0, 1, 2].map((index) => buildTile(trace, PAPER, index).decelerations);

  expect(marks).toEqual([[{ x: 340, width: 60 }], [{ x: -20, width: 60 }], []]);
});

test('a window in a 2-hour trace draws its own tiles and one on each side', () => {
  expect(listVisibleTiles({ startSec: 3600, windowSec: 600, durationSec: 7200 })).toEqual([
    9, 10, 11, 12,
  ]);
});

test('the paper fills a window that is longer than the trace', () => {
  expect(listVisibleTiles({ startSec: 0, windowSec: 900, durationSec: 30 })).toEqual([0, 1, 2]);
});

test('the overview keeps a one-second nadir', () => {
  const fhr = Array(7200).fill(140);
  fhr[1001] = 70;

  expect(buildOverviewPath(fhr, { width: 300, height: 160 })).toContain(`V${210 - 70}`);
});

test('the overview shows signal loss as a gap', () => {
  const fhr = Array(600).fill(140).fill(null, 200, 300);

  expect(countSubpaths(buildOverviewPath(fhr, { width: 300, height: 48 }))).toBe(2);
});

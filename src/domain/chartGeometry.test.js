import { createAxis, createScale, listTouchTargets } from './chartGeometry';

const listTargets = (positions) => listTouchTargets(positions, (position) => position);

test('an axis keeps its default range when the values lie inside it', () => {
  expect(createAxis([25], { min: 10, max: 40, step: 10 })).toEqual({
    min: 10,
    max: 40,
    ticks: [10, 20, 30, 40],
  });
});

test('an axis extends by whole steps to hold outlying values', () => {
  expect(createAxis([-1, 41], { min: 10, max: 40, step: 10 })).toMatchObject({ min: -10, max: 50 });
});

test('a long axis has at most maxTickCount ticks', () => {
  expect(createAxis([30], { min: 0, max: 10, step: 2, maxTickCount: 6 }).ticks).toEqual([
    0, 8, 16, 24,
  ]);
});

test('a scale spaces positions in proportion to the values', () => {
  const scale = createScale({ min: 8, max: 40 }, 0, 320);

  expect([8, 9, 32, 40].map(scale)).toEqual([0, 10, 240, 320]);
});

test('an isolated point has a 48 dp target', () => {
  expect(listTargets([100])).toEqual([{ left: 76, width: 48, items: [100] }]);
});

test('the targets of neighbouring points meet halfway', () => {
  expect(listTargets([100, 130])).toMatchObject([
    { left: 76, width: 39 },
    { left: 115, width: 39 },
  ]);
});

test('points less than 24 dp apart share a target', () => {
  expect(listTargets([100, 108, 116, 200]).map(({ items }) => items)).toEqual([
    [100, 108, 116],
    [200],
  ]);
});

import { memoizeChunks } from './memoizeChunks';

const elements = Array.from({ length: 250 }, () => ({ value: 1 }));

let sumChunk;
let sumChunks;

beforeEach(() => {
  sumChunk = jest.fn((chunk, { factor }) =>
    chunk.reduce((sum, { value }) => sum + value * factor, 0),
  );
  sumChunks = memoizeChunks(sumChunk);
  sumChunks(elements, { factor: 1 });
  sumChunk.mockClear();
});

test('a replaced element recomputes only its chunk', () => {
  expect(sumChunks(elements.with(150, { value: 2 }), { factor: 1 })).toEqual([100, 101, 50]);
  expect(sumChunk).toHaveBeenCalledTimes(1);
});

test('an appended element recomputes the last chunk', () => {
  expect(sumChunks([...elements, { value: 1 }], { factor: 1 })).toEqual([100, 100, 51]);
});

test('changed options recompute every chunk', () => {
  expect(sumChunks(elements, { factor: 2 })).toEqual([200, 200, 100]);
});

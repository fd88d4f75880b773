// A patient keeps her index in the caseload, so a save changes one chunk of it. The other chunks
// keep their identity, and what was computed from them is reused. Weak keys release it at sign-out.
const CHUNK_SIZE = 100;

const chunksByArray = new WeakMap();
const chunksByFirstElement = new WeakMap();

/** Returns the optional `previous` array if it has the elements of `next`, else `next`. */
export function reuseEqualArray(previous, next) {
  const { length } = next;
  if (previous?.length !== length) return next;
  for (let index = 0; index < length; index += 1) {
    if (previous[index] !== next[index]) return next;
  }
  return previous;
}

/** Splits the immutable array `elements`. A chunk keeps its identity while its elements do. */
export function splitIntoChunks(elements) {
  if (chunksByArray.has(elements)) return chunksByArray.get(elements);
  const chunks = [];
  for (let startIndex = 0; startIndex < elements.length; startIndex += CHUNK_SIZE) {
    const slice = elements.slice(startIndex, startIndex + CHUNK_SIZE);
    const chunk = reuseEqualArray(chunksByFirstElement.get(slice[0]), slice);
    chunksByFirstElement.set(chunk[0], chunk);
    chunks.push(chunk);
  }
  chunksByArray.set(elements, chunks);
  return chunks;
}

/** The inverse of `splitIntoChunks`, which then returns `chunks` without comparing an element. */
export function joinChunks(chunks) {
  const elements = [].concat(...chunks);
  chunksByArray.set(elements, chunks);
  return elements;
}

/**
 * Returns `mapChunks(elements, options)`, which returns `mapChunk(chunk, options)` for each chunk
 * of `elements`. A result is reused while its chunk and the JSON of `options` are unchanged.
 */
export function memoizeChunks(mapChunk) {
  const cachesByChunk = new WeakMap();

  return function mapChunks(elements, options) {
    const optionsKey = JSON.stringify(options);
    return splitIntoChunks(elements).map((chunk) => {
      let cache = cachesByChunk.get(chunk);
      if (cache?.optionsKey !== optionsKey) {
        cache = { optionsKey, result: mapChunk(chunk, options) };
        cachesByChunk.set(chunk, cache);
      }
      return cache.result;
    });
  };
}

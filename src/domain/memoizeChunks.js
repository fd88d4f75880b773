const CHUNK_SIZE = 100;

function hasSameElements(chunk, otherChunk) {
  if (chunk.length !== otherChunk.length) return false;
  for (let index = 0; index < chunk.length; index += 1) {
    if (chunk[index] !== otherChunk[index]) return false;
  }
  return true;
}

/**
 * Returns `mapChunks(elements, options)`, which returns `mapChunk(chunk, options)` for each chunk
 * of `elements`. A result is reused while its chunk's elements and the JSON of `options` are
 * unchanged. A patient keeps her index in the caseload, so a save recomputes one chunk.
 */
export function memoizeChunks(mapChunk) {
  // Weak keys release the records at sign-out.
  const cachesByFirstElement = new WeakMap();

  return function mapChunks(elements, options) {
    const optionsKey = JSON.stringify(options);
    const results = [];
    for (let startIndex = 0; startIndex < elements.length; startIndex += CHUNK_SIZE) {
      const chunk = elements.slice(startIndex, startIndex + CHUNK_SIZE);
      let cache = cachesByFirstElement.get(chunk[0]);
      if (cache?.optionsKey !== optionsKey || !hasSameElements(cache.chunk, chunk)) {
        cache = { optionsKey, chunk, result: mapChunk(chunk, options) };
        cachesByFirstElement.set(chunk[0], cache);
      }
      results.push(cache.result);
    }
    return results;
  };
}

let currentPlatform;

/** Registers the adapters that the entry point passes in. `src/native/index.js` lists them. */
export function setPlatform(platform) {
  currentPlatform = platform;
}

export function getPlatform() {
  return currentPlatform;
}

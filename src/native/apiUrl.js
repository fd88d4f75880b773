/** Returns `url`, or null when it is unset or is plain HTTP, which a release build cannot reach. */
export function resolveApiUrl(url, { isDevelopment }) {
  const pattern = isDevelopment ? /^https?:\/\// : /^https:\/\//;
  return pattern.test(url) ? url : null;
}

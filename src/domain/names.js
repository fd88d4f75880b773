/** Returns ["Ratna", "Wijaya"] for "dr. Ratna Wijaya, SpOG": titles and degrees are not words of it. */
export function listNameWords(fullName) {
  return fullName
    .split(',')[0]
    .replace(/^((dr|bd|bdn|hj|prof)\.\s*|bidan\s+)+/i, '')
    .trim()
    .split(/\s+/);
}

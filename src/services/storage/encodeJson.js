const escapeCharacter = (character) =>
  `\\u${character.charCodeAt(0).toString(16).padStart(4, '0')}`;

/** Returns JSON in ASCII only: its length is its size in bytes, and it needs no UTF-8 decoder. */
export function encodeJson(value) {
  return JSON.stringify(value).replace(/[\u0080-\uffff]/g, escapeCharacter);
}

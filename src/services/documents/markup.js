const ENTITIES = { '&': '&amp;', '<': '&lt;', '>': '&gt;', '"': '&quot;', "'": '&#39;' };

/** Trusted HTML. Only the `markup` tag creates it. */
class Markup {
  constructor(source) {
    this.source = source;
  }
}

function serializeValue(value) {
  if (value instanceof Markup) return value.source;
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (value == null || value === false) return '';
  return String(value).replace(/[&<>"']/g, (character) => ENTITIES[character]);
}

/**
 * A template tag that escapes every value except the result of another `markup` template. Arrays
 * are concatenated; null, undefined and false give nothing. The HTML text is the result's `source`.
 */
export function markup(literals, ...values) {
  return new Markup(
    literals.map((literal, index) => literal + serializeValue(values[index])).join(''),
  );
}

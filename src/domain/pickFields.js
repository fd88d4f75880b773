/** Returns the `fields` of `source`, with null for an absent one. */
export function pickFields(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field] ?? null]));
}

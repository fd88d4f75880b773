/** Returns `schema` with its nullish fields `fieldNames` required. */
export function requireFields(schema, fieldNames) {
  const entries = fieldNames.map((name) => [name, schema.shape[name].unwrap().unwrap()]);
  return schema.extend(Object.fromEntries(entries));
}

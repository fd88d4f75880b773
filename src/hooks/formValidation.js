// Turns zod issues into field errors: `{ field, code, parameters }`.
import { z } from 'zod';

import { isPhoneNumber } from '../domain/parsing';

/** The message of a refinement is its error code. */
export const zPhoneNumber = z.string().refine(isPhoneNumber, 'invalid_phone');

const WRAPPER_TYPES = ['optional', 'nullable', 'default'];

/** Returns the schema at the keys `path` of `schema`, without its optional and default wrappers. */
export function findFieldSchema(schema, path) {
  if (WRAPPER_TYPES.includes(schema.type)) return findFieldSchema(schema.unwrap(), path);
  if (path.length === 0) return schema;
  return findFieldSchema(schema.element ?? schema.shape[path[0]], path.slice(1));
}

function getNumberErrorCode(input, { min, max }) {
  if (typeof input !== 'number') return 'not_a_number';
  return input < min || input > max ? 'number_range' : 'not_an_integer';
}

function getErrorCode(issue, fieldSchema, limits) {
  if (issue.code === 'custom') return issue.message;
  if (issue.input == null) return 'required';
  if (fieldSchema.type === 'number') return getNumberErrorCode(issue.input, limits);
  if (issue.format === 'email') return 'invalid_email';
  if (issue.code === 'too_big') return issue.origin === 'string' ? 'text_too_long' : 'too_long';
  if (issue.code === 'too_small') return issue.origin === 'string' ? 'text_too_short' : 'required';
  return 'invalid';
}

export function findSchemaErrors(schema, content) {
  const issues = schema.safeParse(content, { reportInput: true }).error?.issues ?? [];
  return issues.map((issue) => {
    const fieldSchema = findFieldSchema(schema, issue.path);
    const limits = {
      min: fieldSchema.minValue ?? issue.minimum,
      max: fieldSchema.maxValue ?? issue.maximum,
    };
    return {
      field: issue.path.join('.'),
      code: getErrorCode(issue, fieldSchema, limits),
      parameters: limits,
    };
  });
}

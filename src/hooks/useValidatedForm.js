import { useEffect, useRef, useState } from 'react';
import { get, set, useForm } from 'react-hook-form';

import { findSchemaErrors } from './formValidation';

/**
 * A react-hook-form instance for FormScreen and the fields of `components/form`. Values are already
 * parsed (numbers, trimmed text, null when empty).
 *
 * - `buildContent(values)` returns what `schema` checks and `onSubmit` receives.
 * - `findErrors(content)` returns further `{ field, code }` errors, once `schema` has passed.
 * - If `onSubmit` rejects, the form stays: the error's `errors` show at their fields, and any other
 *   failure above the submit button.
 */
export function useValidatedForm({
  schema,
  defaultValues,
  buildContent = (values) => values,
  findErrors = () => [],
  onSubmit,
}) {
  const [fieldViews] = useState(() => new Map());
  const [failure, setFailure] = useState(null);
  const [isSubmitting, setIsSubmitting] = useState(false);
  // State would not stop a second press that arrives before the next render.
  const isSubmittingRef = useRef(false);

  function validateValues(values) {
    const content = buildContent(values);
    const schemaErrors = findSchemaErrors(schema, content);
    return schemaErrors.length > 0 ? schemaErrors : findErrors(content);
  }

  function resolveValues(values) {
    const errors = {};
    for (const { field, code, parameters } of validateValues(values)) {
      if (fieldViews.has(field) && !get(errors, field))
        set(errors, field, { type: code, parameters });
    }
    return { values, errors };
  }

  const form = useForm({ defaultValues, resolver: resolveValues });

  // A change to one field can resolve the error of another, as with systolic and diastolic.
  useEffect(() => {
    function revalidateInvalidFields() {
      const names = [...fieldViews.keys()].filter((name) => form.getFieldState(name).invalid);
      if (names.length > 0) form.trigger(names);
      setFailure(null);
    }
    return form.subscribe({ formState: { values: true }, callback: revalidateInvalidFields });
  }, [form, fieldViews]);

  function showErrors(errors) {
    const fieldErrors = errors.filter(({ field }) => fieldViews.has(field));
    for (const { field, code, parameters } of [...fieldErrors].reverse()) {
      form.setError(field, { type: code, parameters });
    }
    setFailure({
      invalidViews: fieldErrors.map(({ field }) => fieldViews.get(field)),
      formError: errors.find((error) => !fieldErrors.includes(error)),
    });
  }

  async function submitForm() {
    if (isSubmittingRef.current) return;
    form.clearErrors();
    const errors = validateValues(form.getValues());
    showErrors(errors);
    if (errors.length > 0) return;

    isSubmittingRef.current = true;
    setIsSubmitting(true);
    try {
      await onSubmit(schema.parse(buildContent(form.getValues())));
    } catch (error) {
      showErrors(error.errors?.length > 0 ? error.errors : [error]);
    } finally {
      isSubmittingRef.current = false;
      setIsSubmitting(false);
    }
  }

  return { ...form, schema, fieldViews, failure, isSubmitting, showErrors, submitForm };
}

import { Button } from '../../components/Button';
import { FormErrorBanner } from '../../components/form/FormScreen';

/** The pill button that ends a short form's card, below the failure of the last submit. */
export function SubmitButton({ form, label }) {
  return (
    <>
      <FormErrorBanner form={form} />
      <Button isPill label={label} isLoading={form.isSubmitting} onPress={form.submitForm} />
    </>
  );
}

/** Returns the props of a form's last field, whose return key submits. */
export function getSubmitKeyProps(form) {
  return { enterKeyHint: 'go', submitBehavior: 'blurAndSubmit', onSubmitEditing: form.submitForm };
}

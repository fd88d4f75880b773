import { Children, createContext, useContext } from 'react';
import { useController } from 'react-hook-form';
import { StyleSheet } from 'react-native';

import { COLORS, RADII, SIZES, TONES } from '../../constants/theme';
import { formatError } from '../../i18n/format';
import { AppText } from '../AppText';
import { Column, Row } from '../Layout';

export const FormContext = createContext(null);

/** Connects a control to the value at the dotted path `name`. An empty value is null. */
export function useField(name) {
  const { control, getValues, trigger } = useContext(FormContext);
  const { field, fieldState } = useController({ control, name });
  return {
    // After a reset, `field.value` falls back to the value that the field had when it mounted.
    value: getValues(name) ?? null,
    setValue: field.onChange,
    validateValue: () => trigger(name),
    error: fieldState.error && {
      code: fieldState.error.type,
      parameters: fieldState.error.parameters,
    },
  };
}

/**
 * The label of a control, with its `error` or else its `hint` below. `errorMessages` replaces the
 * message of an error code.
 */
export function Field({ name, label, hint, error, errorMessages, children }) {
  const { fieldViews } = useContext(FormContext);

  function registerView(view) {
    if (view) fieldViews.set(name, view);
    else fieldViews.delete(name);
  }

  return (
    <Column ref={registerView} collapsable={false} gap="xs">
      {label && <AppText variant="label">{label}</AppText>}
      {children}
      {error && (
        <AppText variant="chip" tone="red" role="alert" accessibilityLiveRegion="polite">
          {errorMessages?.[error.code] ?? formatError(error, 'errors.invalid')}
        </AppText>
      )}
      {!error && Boolean(hint) && <AppText variant="caption">{hint}</AppText>}
    </Column>
  );
}

/** Fields side by side, in columns of equal width. */
export function FieldRow({ children }) {
  return (
    <Row gap="md" style={styles.fieldRow}>
      {Children.map(children, (field) => field && <Column isExpanded>{field}</Column>)}
    </Row>
  );
}

const styles = StyleSheet.create({
  fieldRow: { alignItems: 'flex-start' },
});

export const boxStyles = StyleSheet.create({
  box: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    borderWidth: 1,
    borderColor: COLORS.inputBorder,
    borderRadius: RADII.input,
    backgroundColor: COLORS.surface,
  },
  focused: { borderColor: TONES.primary.color, boxShadow: `0 0 0 1px ${TONES.primary.color}` },
  invalid: { borderColor: TONES.red.color, boxShadow: `0 0 0 1px ${TONES.red.color}` },
});

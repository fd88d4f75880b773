import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';
import { KeyboardController } from 'react-native-keyboard-controller';

import { COLORS, SIZES, SPACING, TEXT_STYLES, TONES } from '../../constants/theme';
import { t } from '../../i18n';
import { AppText } from '../AppText';
import { boxStyles, Field, useField } from './Field';

function appendUnit(error, unit) {
  if (!unit || !error?.parameters) return error;
  return { ...error, parameters: { ...error.parameters, max: `${error.parameters.max} ${unit}` } };
}

/**
 * A text input whose form value is `parseText(text)`. The text stays as typed while it still parses
 * to that value. `tone` tints an abnormal value. Other props go to the TextInput.
 */
export function InputField({
  name,
  label,
  hint,
  errorMessages,
  unit,
  tone,
  trailing,
  parseText,
  formatValue = String,
  onFocusChange,
  style,
  ...inputProps
}) {
  const { value, setValue, validateValue, error } = useField(name);
  const [typedText, setTypedText] = useState('');
  const [isFocused, setIsFocused] = useState(false);
  const formattedValue = value === null ? '' : formatValue(value);
  const tint = TONES[tone];

  function handleChangeText(text) {
    setTypedText(text);
    setValue(parseText(text));
  }

  function handleFocus() {
    setIsFocused(true);
    onFocusChange?.(true);
  }

  function handleBlur() {
    setIsFocused(false);
    onFocusChange?.(false);
    if (value !== null) validateValue();
  }

  const nextFieldProps = {
    enterKeyHint: 'next',
    // The button that iOS shows above a numeric keypad. Its default label is English.
    inputAccessoryViewButtonLabel: t('common.form.next'),
    submitBehavior: 'submit',
    onSubmitEditing: () => KeyboardController.setFocusTo('next'),
  };

  return (
    <Field
      name={name}
      label={label}
      hint={hint}
      error={appendUnit(error, unit)}
      errorMessages={errorMessages}
    >
      <View
        style={[
          boxStyles.box,
          tint && { backgroundColor: tint.background },
          isFocused && boxStyles.focused,
          error && boxStyles.invalid,
        ]}
      >
        <TextInput
          aria-label={label}
          value={parseText(typedText) === value ? typedText : formattedValue}
          onChangeText={handleChangeText}
          onFocus={handleFocus}
          onBlur={handleBlur}
          placeholderTextColor={COLORS.placeholder}
          style={[
            styles.input,
            inputProps.multiline && styles.multiline,
            tint && { color: tint.color },
            style,
          ]}
          {...(!inputProps.multiline && nextFieldProps)}
          {...inputProps}
        />
        {Boolean(unit) && (
          <AppText variant="caption" style={styles.unit}>
            {unit}
          </AppText>
        )}
        {trailing}
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  input: {
    ...TEXT_STYLES.input,
    flex: 1,
    minWidth: 0,
    minHeight: SIZES.touchTarget,
    paddingHorizontal: SPACING.md,
    color: COLORS.text,
  },
  multiline: {
    minHeight: 88,
    paddingTop: SPACING.md,
    paddingBottom: SPACING.md,
    textAlignVertical: 'top',
    fontWeight: '400',
  },
  unit: { flexShrink: 0, paddingRight: SPACING.md },
});

import { useState } from 'react';
import { StyleSheet, TextInput, View } from 'react-native';

import { AppText } from '../../components/AppText';
import { boxStyles, Field, useField } from '../../components/form/Field';
import { Row } from '../../components/Layout';
import { SIZES } from '../../constants/theme';
import { t } from '../../i18n';

export const CODE_LENGTH = 6;

/** One box per digit, below a single invisible input that takes typing, pasting and autofill. */
export function CodeField({ onComplete }) {
  const { value, setValue, error } = useField('code');
  const [isFocused, setIsFocused] = useState(false);
  const digits = value ?? '';
  const activeIndex = isFocused ? Math.min(digits.length, CODE_LENGTH - 1) : null;

  function handleChangeText(text) {
    const code = text.replace(/\D/g, '').slice(0, CODE_LENGTH);
    if (code === digits) return;
    setValue(code || null);
    if (code.length === CODE_LENGTH) onComplete();
  }

  return (
    <Field name="code" error={error}>
      <View>
        <Row aria-hidden>
          {Array.from({ length: CODE_LENGTH }, (_, index) => (
            <View
              key={index}
              style={[
                boxStyles.box,
                styles.box,
                index === activeIndex && boxStyles.focused,
                error && boxStyles.invalid,
              ]}
            >
              <AppText variant="measurement">{digits[index]}</AppText>
            </View>
          ))}
        </Row>
        <TextInput
          aria-label={t('accounts.code.label')}
          value={digits}
          onChangeText={handleChangeText}
          onFocus={() => setIsFocused(true)}
          onBlur={() => setIsFocused(false)}
          autoComplete="one-time-code"
          inputMode="numeric"
          autoFocus
          style={[StyleSheet.absoluteFill, styles.input]}
        />
      </View>
    </Field>
  );
}

const styles = StyleSheet.create({
  box: { flex: 1, minHeight: SIZES.fab, justifyContent: 'center' },
  // iOS sends no touches to a view whose opacity is 0.01 or less.
  input: { opacity: 0.02, color: 'transparent' },
});

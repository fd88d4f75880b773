import { StyleSheet } from 'react-native';

import { SIZES, SPACING } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Column } from '../Layout';
import { Touchable } from '../Touchable';
import { Field, useField } from './Field';

function Checkbox({ label, tone = 'primary', isChecked, onChange }) {
  return (
    <Touchable
      role="checkbox"
      aria-checked={isChecked}
      onPress={() => onChange(!isChecked)}
      style={styles.checkbox}
    >
      <Icon
        name={isChecked ? 'check-box' : 'check-box-outline-blank'}
        tone={isChecked ? tone : 'neutral'}
      />
      <AppText>{label}</AppText>
    </Touchable>
  );
}

/** Its value is true, or `uncheckedValue` once it is unchecked. */
export function CheckboxField({ name, label, hint, tone, uncheckedValue = false }) {
  const { value, setValue, error } = useField(name);
  return (
    <Field name={name} hint={hint} error={error}>
      <Checkbox
        label={label}
        tone={tone}
        isChecked={value === true}
        onChange={(isChecked) => setValue(isChecked || uncheckedValue)}
      />
    </Field>
  );
}

/** Its value is the list of the checked `options` (`{ value, label }`). */
export function ChecklistField({ name, hint, options }) {
  const { value, setValue, error } = useField(name);
  const checkedValues = value ?? [];

  function handleChange(optionValue, isChecked) {
    const otherValues = checkedValues.filter((checkedValue) => checkedValue !== optionValue);
    setValue(isChecked ? [...otherValues, optionValue] : otherValues);
  }

  return (
    <Field name={name} hint={hint} error={error}>
      <Column role="group">
        {options.map((option) => (
          <Checkbox
            key={option.value}
            label={option.label}
            isChecked={checkedValues.includes(option.value)}
            onChange={(isChecked) => handleChange(option.value, isChecked)}
          />
        ))}
      </Column>
    </Field>
  );
}

const styles = StyleSheet.create({
  checkbox: {
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.md,
    paddingVertical: SPACING.xs,
  },
});

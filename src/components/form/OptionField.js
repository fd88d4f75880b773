import { StyleSheet } from 'react-native';

import { COLORS, SIZES, SPACING, TONES } from '../../constants/theme';
import { AppText } from '../AppText';
import { Icon } from '../Icon';
import { Row } from '../Layout';
import { Touchable } from '../Touchable';
import { boxStyles, Field, useField } from './Field';

/** The longest label that fits a third of a small screen at 130% font size. */
const SHORT_LABEL_LENGTH = 8;

function getColumnCount(options) {
  const hasShortLabels = options.every(({ label }) => label.length <= SHORT_LABEL_LENGTH);
  return hasShortLabels && options.length !== 4 ? 3 : 2;
}

/** `role` is 'radio' or 'checkbox'. The selected button is filled with `tone`. */
export function OptionButton({
  role = 'radio',
  label,
  tone = 'primary',
  isSelected,
  isInvalid,
  style,
  onPress,
}) {
  const { color } = TONES[tone];
  return (
    <Touchable
      role={role}
      aria-checked={isSelected}
      onPress={onPress}
      style={[
        boxStyles.box,
        styles.option,
        isSelected && { backgroundColor: color, borderColor: color },
        isInvalid && boxStyles.invalid,
        style,
      ]}
    >
      {isSelected && role === 'checkbox' && (
        <Icon name="check" color={COLORS.onSolid} size={SIZES.smallIcon} />
      )}
      <AppText variant="label" isCentered style={isSelected && styles.selectedLabel}>
        {label}
      </AppText>
    </Touchable>
  );
}

/**
 * One choice among `options` (`{ value, label, tone }`). Pressing the selected option clears the
 * field, unless it `isRequired`. A row holds at most `columnCount` options.
 */
export function OptionField({
  name,
  label,
  hint,
  options,
  isRequired,
  columnCount = getColumnCount(options),
}) {
  const { value, setValue, error } = useField(name);
  // The remaining 10% of a row is for its gaps.
  const optionStyle = { flexBasis: `${90 / Math.min(columnCount, options.length)}%` };
  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <Row isWrapping role="radiogroup" aria-label={label} style={styles.options}>
        {options.map((option) => (
          <OptionButton
            key={String(option.value)}
            label={option.label}
            tone={option.tone}
            isSelected={option.value === value}
            isInvalid={Boolean(error)}
            style={optionStyle}
            onPress={() => setValue(option.value === value && !isRequired ? null : option.value)}
          />
        ))}
      </Row>
    </Field>
  );
}

const styles = StyleSheet.create({
  options: { alignItems: 'stretch' },
  option: {
    flexGrow: 1,
    minWidth: SIZES.touchTarget,
    maxWidth: '100%',
    justifyContent: 'center',
    gap: SPACING.xs,
    padding: SPACING.xs,
  },
  selectedLabel: { color: COLORS.onSolid },
});

import { format, parseISO, set } from 'date-fns';
import { useState } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';

import { COLORS, SIZES, SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { formatDateTime, formatLongDate } from '../../i18n/format';
import { getPlatform } from '../../services/platform';
import { AppText } from '../AppText';
import { IconButton } from '../Button';
import { Card } from '../Card';
import { Icon } from '../Icon';
import { Touchable } from '../Touchable';
import { boxStyles, Field, useField } from './Field';

function PickerButton({ label, text, placeholder, isInvalid, isBorderless, onPress, onClear }) {
  function handlePress() {
    Keyboard.dismiss();
    onPress();
  }

  return (
    <View
      style={isBorderless ? styles.borderless : [boxStyles.box, isInvalid && boxStyles.invalid]}
    >
      <Touchable
        aria-label={`${label}: ${text ?? placeholder}`}
        onPress={handlePress}
        style={styles.button}
      >
        <Icon name="event" tone="primary" />
        <AppText
          variant={text ? 'emphasis' : 'body'}
          style={[styles.text, !text && styles.placeholder]}
        >
          {text ?? placeholder}
        </AppText>
        {isBorderless && (
          <AppText variant="label" tone="primary">
            {t('common.change')}
          </AppText>
        )}
      </Touchable>
      {text && onClear && (
        <IconButton icon="close" label={t('common.clear', { label })} onPress={onClear} />
      )}
    </View>
  );
}

/** Its value, `maximumDate` and `initialDate` (where an empty field's picker opens) are calendar dates. */
export function DateField({ name, label, hint, isRequired, maximumDate, initialDate }) {
  const { value, setValue, error } = useField(name);
  const [isPickerOpen, setIsPickerOpen] = useState(false);
  const { DateTimePicker } = getPlatform();
  const pickerDate = value ?? initialDate;

  function handleConfirm(date) {
    setIsPickerOpen(false);
    setValue(format(date, 'yyyy-MM-dd'));
  }

  return (
    <Field name={name} label={label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={value && formatLongDate(value)}
        placeholder={t('common.form.chooseDate')}
        isInvalid={Boolean(error)}
        onPress={() => setIsPickerOpen(true)}
        onClear={isRequired ? undefined : () => setValue(null)}
      />
      {isPickerOpen && (
        <DateTimePicker
          mode="date"
          title={label}
          value={pickerDate ? parseISO(pickerDate) : new Date()}
          maximumDate={maximumDate ? parseISO(maximumDate) : undefined}
          onConfirm={handleConfirm}
          onDismiss={() => setIsPickerOpen(false)}
        />
      )}
    </Field>
  );
}

/**
 * Its value is an ISO instant. Android has no combined picker, so the date is picked and then the
 * time. With `isCard`, the field is a card of its own at the top of a form.
 */
export function DateTimeField({ name, label, hint, isRequired, isCard, onChange }) {
  const { value, setValue, error } = useField(name);
  const [picker, setPicker] = useState(null);
  const { DateTimePicker } = getPlatform();

  function handleDateConfirm(date) {
    const day = { year: date.getFullYear(), month: date.getMonth(), date: date.getDate() };
    setPicker({ mode: 'time', value: set(picker.value, day) });
  }

  function handleTimeConfirm(date) {
    const time = {
      hours: date.getHours(),
      minutes: date.getMinutes(),
      seconds: 0,
      milliseconds: 0,
    };
    setPicker(null);
    setValue(set(picker.value, time).toISOString());
    onChange?.();
  }

  const field = (
    <Field name={name} label={isCard ? undefined : label} hint={hint} error={error}>
      <PickerButton
        label={label}
        text={value && formatDateTime(value, new Date())}
        placeholder={t('common.form.chooseDateTime')}
        isInvalid={Boolean(error)}
        isBorderless={isCard}
        onPress={() => setPicker({ mode: 'date', value: value ? new Date(value) : new Date() })}
        onClear={isRequired || isCard ? undefined : () => setValue(null)}
      />
      {picker && (
        <DateTimePicker
          key={picker.mode}
          {...picker}
          title={label}
          onConfirm={picker.mode === 'date' ? handleDateConfirm : handleTimeConfirm}
          onDismiss={() => setPicker(null)}
        />
      )}
    </Field>
  );
  return isCard ? (
    <Card isCompact style={(error || hint) && styles.cardWithMessage}>
      {field}
    </Card>
  ) : (
    field
  );
}

const styles = StyleSheet.create({
  borderless: { flexDirection: 'row', marginHorizontal: -SPACING.md },
  button: {
    flex: 1,
    minHeight: SIZES.touchTarget,
    flexDirection: 'row',
    alignItems: 'center',
    gap: SPACING.sm,
    paddingHorizontal: SPACING.md,
  },
  text: { flex: 1 },
  placeholder: { color: COLORS.placeholder },
  cardWithMessage: { paddingBottom: SPACING.md },
});

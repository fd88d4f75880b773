import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { getLanguage, t } from '../i18n';

const IOS_LOCALES = { id: 'id-ID', en: 'en-GB' };

function AndroidPicker({ mode, value, maximumDate, onConfirm, onDismiss }) {
  // The declarative picker resets the dialog's selection whenever its parent renders.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      maximumDate,
      is24Hour: true,
      onValueChange: (event, date) => onConfirm(date),
      onDismiss,
      // A picker that stayed mounted without its dialog could not be opened again.
      onError: onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({ mode, title, value, maximumDate, onConfirm, onDismiss }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <NativePicker
        mode={mode}
        display="spinner"
        themeVariant="light"
        locale={IOS_LOCALES[getLanguage()]}
        value={selectedDate}
        maximumDate={maximumDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
    </BottomSheet>
  );
}

const PlatformPicker = Platform.select({ android: AndroidPicker, ios: IosPicker });

/** Open while mounted. `mode` is 'date' or 'time'; dates are Date objects in local time. */
export function DateTimePicker({ value, maximumDate, ...pickerProps }) {
  // The iOS spinner shows `maximumDate` for a later value, and reports no change.
  const initialValue = maximumDate && value > maximumDate ? maximumDate : value;
  return <PlatformPicker value={initialValue} maximumDate={maximumDate} {...pickerProps} />;
}

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});

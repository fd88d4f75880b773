import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { useEffect, useEffectEvent, useState } from 'react';
import { Platform, StyleSheet } from 'react-native';

import { BottomSheet } from '../components/BottomSheet';
import { Button } from '../components/Button';
import { getLanguage, t } from '../i18n';

const IOS_LOCALES = { id: 'id-ID', en: 'en-GB' };

function AndroidPicker({ mode, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  // The declarative picker resets the dialog's selection whenever its parent renders.
  const openDialog = useEffectEvent(() =>
    DateTimePickerAndroid.open({
      mode,
      value,
      minimumDate,
      maximumDate,
      is24Hour: true,
      onValueChange: (event, date) => onConfirm(date),
      onDismiss,
    }),
  );
  useEffect(() => {
    openDialog();
  }, []);
  return null;
}

function IosPicker({ mode, title, value, minimumDate, maximumDate, onConfirm, onDismiss }) {
  const [selectedDate, setSelectedDate] = useState(value);
  return (
    <BottomSheet title={title} onClose={onDismiss}>
      <NativePicker
        mode={mode}
        display="spinner"
        themeVariant="light"
        locale={IOS_LOCALES[getLanguage()]}
        value={selectedDate}
        minimumDate={minimumDate}
        maximumDate={maximumDate}
        onValueChange={(event, date) => setSelectedDate(date)}
        style={styles.spinner}
      />
      <Button label={t('common.done')} onPress={() => onConfirm(selectedDate)} />
    </BottomSheet>
  );
}

/** Open while mounted. `mode` is 'date' or 'time'; dates are Date objects in local time. */
export const DateTimePicker = Platform.select({ android: AndroidPicker, ios: IosPicker });

const styles = StyleSheet.create({
  spinner: { alignSelf: 'center' },
});

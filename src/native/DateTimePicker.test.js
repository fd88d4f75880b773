import NativePicker, { DateTimePickerAndroid } from '@react-native-community/datetimepicker';
import { act, renderAsync } from '@testing-library/react-native';
import { Platform } from 'react-native';

import { pressButton } from '../../testing/renderScreen';
import { AppProviders } from '../components/AppProviders';
import { t } from '../i18n';
import { DateTimePicker } from './DateTimePicker';

jest.mock('@react-native-community/datetimepicker', () => ({
  __esModule: true,
  default: jest.fn(),
  DateTimePickerAndroid: { open: jest.fn() },
}));

const INITIAL_DATE = new Date(2027, 0, 20);
const EARLIER_DATE = new Date(2027, 0, 9);

const getDialogOptions = () => DateTimePickerAndroid.open.mock.lastCall[0];

/** Without `date`, `confirmPicker` accepts the value that the picker opened with. */
const { confirmPicker, cancelPicker } = Platform.select({
  android: {
    confirmPicker: (date = getDialogOptions().value) => getDialogOptions().onValueChange({}, date),
    cancelPicker: () => getDialogOptions().onDismiss(),
  },
  ios: {
    async confirmPicker(date) {
      if (date) act(() => NativePicker.mock.lastCall[0].onValueChange({}, date));
      await pressButton(t('common.done'));
    },
    cancelPicker: () => pressButton(t('common.close')),
  },
});

async function renderPicker(pickerProps) {
  const handlers = { onConfirm: jest.fn(), onDismiss: jest.fn() };
  await renderAsync(
    <DateTimePicker mode="date" title="LMP" value={INITIAL_DATE} {...handlers} {...pickerProps} />,
    { wrapper: AppProviders },
  );
  return handlers;
}

test('a selected date is confirmed once', async () => {
  const { onConfirm } = await renderPicker();

  await confirmPicker(EARLIER_DATE);

  expect(onConfirm.mock.calls).toEqual([[EARLIER_DATE]]);
});

test('a value after maximumDate is confirmed as maximumDate', async () => {
  const { onConfirm } = await renderPicker({ maximumDate: EARLIER_DATE });

  await confirmPicker();

  expect(onConfirm).toHaveBeenCalledWith(EARLIER_DATE);
});

test('a cancelled picker is dismissed without a date', async () => {
  const { onConfirm, onDismiss } = await renderPicker();

  await cancelPicker();

  expect(onDismiss).toHaveBeenCalledTimes(1);
  expect(onConfirm).not.toHaveBeenCalled();
});

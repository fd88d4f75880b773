import { act, fireEvent, screen } from '@testing-library/react-native';
import { z } from 'zod';

import { pressButton, renderScreen, typeText } from '../../../testing/renderScreen';
import { signInOffline } from '../../../testing/testSignIn';
import { useRecordForm } from '../../hooks/useRecordForm';
import { getPlatform } from '../../services/platform';
import { getDraft } from '../../store/draftsStore';
import { FormScreen } from './FormScreen';
import { NumberField } from './NumberField';

const schema = z.object({
  hbGdl: z.number().gte(3).lte(20).nullish(),
  weightG: z.int().gte(300).lte(7000).nullish(),
});

function renderForm(options) {
  function MeasurementScreen() {
    const form = useRecordForm({
      draftKey: 'measurements',
      createSnapshot: () => ({ id: getPlatform().crypto.createId() }),
      schema,
      defaultValues: {},
      onSave: jest.fn(),
      ...options,
    });
    return (
      <FormScreen form={form} title="Measurements" submitLabel="Save">
        <NumberField name="hbGdl" label="Hb" unit="g/dL" />
        <NumberField name="weightG" label="Birth weight" unit="g" isInteger />
      </FormScreen>
    );
  }
  return renderScreen(MeasurementScreen);
}

beforeEach(() => signInOffline());

test('typed numbers are saved as parsed values', async () => {
  const onSave = jest.fn();
  await renderForm({ onSave });

  await typeText('Hb', '10,9');
  await typeText('Birth weight', '3.200');
  await pressButton('Save');

  expect(onSave).toHaveBeenCalledWith({ hbGdl: 10.9, weightG: 3200 }, { id: expect.any(String) });
});

test.each([
  ['Hb', '25', 'Enter 3 to 20 g/dL.'],
  ['Hb', '1/2', 'Enter one number, from 3 to 20 g/dL.'],
  ['Birth weight', '3,2', 'Enter 300 to 7000 g.'],
  ['Birth weight', '3200,5', 'Enter a whole number.'],
])('%s "%s" blocks the save with "%s"', async (label, text, expectedMessage) => {
  const onSave = jest.fn();
  await renderForm({ onSave });

  await typeText(label, text);
  await pressButton('Save');

  expect(screen.getByText(expectedMessage)).toBeOnTheScreen();
  expect(onSave).not.toHaveBeenCalled();
});

test('correcting a value removes its error', async () => {
  await renderForm();
  await typeText('Hb', '25');
  await pressButton('Save');

  await typeText('Hb', '12');

  expect(screen.queryByText('Enter 3 to 20 g/dL.')).toBeNull();
});

test('Save pressed twice before a render saves once', async () => {
  const onSave = jest.fn();
  await renderForm({ onSave });
  const saveButton = screen.getByRole('button', { name: 'Save' });

  await act(async () => {
    fireEvent.press(saveButton);
    fireEvent.press(saveButton);
  });

  expect(onSave).toHaveBeenCalledTimes(1);
});

test('a failed save shows the cause and keeps the values', async () => {
  await renderForm({ onSave: () => Promise.reject(new Error('disk is full')) });

  await typeText('Hb', '10,9');
  await pressButton('Save');

  expect(screen.getByText(/could not store this/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Hb')).toHaveDisplayValue('10,9');
});

test('a reopened form restores its draft', async () => {
  await renderForm();
  await typeText('Hb', '10,9');
  await screen.unmountAsync();

  await renderForm();

  expect(screen.getByLabelText('Hb')).toHaveDisplayValue('10.9');
});

test('a discarded draft leaves an empty form', async () => {
  await renderForm();
  await typeText('Hb', '10,9');
  await screen.unmountAsync();
  await renderForm();

  await pressButton('Discard draft');
  await pressButton('Discard draft');

  expect(screen.getByLabelText('Hb')).toHaveDisplayValue('');
  expect(getDraft('measurements')).toBeNull();
});

test('a form that was only opened leaves no draft', async () => {
  await renderForm();

  expect(getDraft('measurements')).toBeNull();
});

test('a saved form leaves no draft', async () => {
  await renderForm();
  await typeText('Hb', '10,9');

  await pressButton('Save');

  expect(getDraft('measurements')).toBeNull();
});

test("a rejected record opens with the server's field error", async () => {
  await renderForm({ syncErrors: [{ field: 'hbGdl', code: 'out_of_range' }] });

  expect(screen.getByText('This value is outside the allowed range.')).toBeOnTheScreen();
});

import { useContext } from 'react';
import { useWatch } from 'react-hook-form';

import { zIncFields, zNewborn } from '../../api/generated/schemas';
import { Button, IconButton } from '../../components/Button';
import { Card } from '../../components/Card';
import { FieldRow, FormContext } from '../../components/form/Field';
import { t } from '../../i18n';
import { getShortFieldLabel } from '../../i18n/clinicalText';
import { formatNewborn, formatNewbornTitle } from '../../i18n/newbornText';
import { requestConfirmation } from '../../store/feedbackStore';
import { ChoiceField } from '../sessions/form/ChoiceField';
import { MeasurementField } from '../sessions/form/MeasurementField';
import { ReadingProvider } from '../sessions/form/ReadingProvider';

// The form fills an undefined value from its defaults, which may hold a removed newborn's.
const EMPTY_NEWBORN = { status: 'live', sex: null, weightG: null, apgar1: null, apgar5: null };

/** Returns the form value of NewbornFields for the stored `newborns`; at least one newborn. */
export function createNewbornValues(newborns) {
  return (newborns?.length > 0 ? newborns : [{}]).map((newborn) => ({
    ...EMPTY_NEWBORN,
    ...newborn,
  }));
}

function NewbornCard({ name, title, trailing, isStillbirth, isLive }) {
  return (
    <Card title={title} trailing={trailing} role="group" aria-label={title}>
      <ReadingProvider name={name} schema={zNewborn}>
        {!isStillbirth && <ChoiceField field="status" isRequired />}
        <ChoiceField field="sex" />
        <MeasurementField field="weightG" />
        {isLive && (
          <FieldRow>
            <MeasurementField field="apgar1" label={getShortFieldLabel('apgar1')} />
            <MeasurementField field="apgar5" label={getShortFieldLabel('apgar5')} />
          </FieldRow>
        )}
      </ReadingProvider>
    </Card>
  );
}

/** The list of newborns at the path `name`. With `isStillbirth`, their status is not asked. */
export function NewbornFields({ name, isStillbirth = false }) {
  const { control, setValue } = useContext(FormContext);
  const newborns = useWatch({ control, name });
  const canAdd = zIncFields.shape.newborns.safeParse(
    Array(newborns.length + 1).fill(EMPTY_NEWBORN),
  ).success;

  async function handleRemove(index, label) {
    const isConfirmed = await requestConfirmation({
      title: `${label}?`,
      message: formatNewborn(
        isStillbirth ? { ...newborns[index], status: 'stillborn' } : newborns[index],
      ),
      confirmLabel: label,
      tone: 'red',
    });
    if (isConfirmed)
      setValue(
        name,
        newborns.filter((_, otherIndex) => otherIndex !== index),
      );
  }

  function renderRemoveButton(index) {
    const label = t('labour.newborn.remove', { number: index + 1 });
    return (
      <IconButton
        icon="close"
        tone="neutral"
        label={label}
        onPress={() => handleRemove(index, label)}
      />
    );
  }

  return (
    <>
      {newborns.map((newborn, index) => (
        <NewbornCard
          key={index}
          name={`${name}.${index}`}
          title={formatNewbornTitle(index, newborns.length)}
          trailing={newborns.length > 1 && renderRemoveButton(index)}
          isStillbirth={isStillbirth}
          isLive={!isStillbirth && newborn.status === 'live'}
        />
      ))}
      {canAdd && (
        <Button
          variant="outline"
          icon="add"
          label={t('labour.newborn.add')}
          onPress={() => setValue(name, [...newborns, EMPTY_NEWBORN])}
        />
      )}
    </>
  );
}

import { Banner } from '../../../components/Banner';
import { DateTimeField } from '../../../components/form/DateField';
import { Field, useField } from '../../../components/form/Field';
import { toClinicalTime } from '../../../domain/calendarDates';
import { createTimeCheck, isTimeStale } from '../../../domain/validation/timeCheck';
import { t } from '../../../i18n';
import { useClockStore } from '../../../store/clockStore';

/** A DateTimeField that asks for a decision once the form value `timeCheck` has expired. */
export function ClinicalTimeField({ name, ...fieldProps }) {
  const now = useClockStore((clock) => clock.now);
  const { setValue: setTime } = useField(name);
  const { value: timeCheck, setValue: setTimeCheck, error } = useField('timeCheck');

  function renewTimeCheck() {
    if (timeCheck) setTimeCheck(createTimeCheck(new Date(), timeCheck.validityMinutes));
  }

  function applyCurrentTime() {
    setTime(toClinicalTime(new Date()));
    renewTimeCheck();
  }

  return (
    <>
      <DateTimeField name={name} isRequired onChange={renewTimeCheck} {...fieldProps} />
      {(error || isTimeStale(timeCheck, now)) && (
        <Field name="timeCheck" error={error}>
          <Banner
            tone="amber"
            icon="schedule"
            title={t('sessions.staleTime.title')}
            message={t('sessions.staleTime.message')}
            actions={[
              { label: t('sessions.staleTime.keep'), onPress: renewTimeCheck },
              { label: t('sessions.staleTime.useNow'), onPress: applyCurrentTime },
            ]}
          />
        </Field>
      )}
    </>
  );
}

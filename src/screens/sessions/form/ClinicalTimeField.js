import { Banner } from '../../../components/Banner';
import { DateTimeField } from '../../../components/form/DateField';
import { Field, useField } from '../../../components/form/Field';
import { toClinicalTime } from '../../../domain/calendarDates';
import { createTimeCheck, isTimeStale } from '../../../domain/validation/timeCheck';
import { t } from '../../../i18n';
import { formatDateTime } from '../../../i18n/format';
import { useClockStore } from '../../../store/clockStore';

/**
 * Returns the `[{ field, code }]` of form values whose time must be kept or changed first. It reads
 * the clock of the last tick, as the field does, so the error never appears without its actions.
 */
export function findStaleTimeErrors({ timeCheck }) {
  const isStale = isTimeStale(timeCheck, useClockStore.getState().now);
  return isStale ? [{ field: 'timeCheck', code: 'stale_time' }] : [];
}

/** A DateTimeField that asks for a decision once the form value `timeCheck` has expired. */
export function ClinicalTimeField({ name, ...fieldProps }) {
  const now = useClockStore((clock) => clock.now);
  const { value: time, setValue: setTime } = useField(name);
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
      {isTimeStale(timeCheck, now) && (
        <Field name="timeCheck" error={error}>
          <Banner
            tone="amber"
            icon="schedule"
            title={t('sessions.staleTime.title', { time: formatDateTime(time) })}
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

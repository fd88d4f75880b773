import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateField';
import { useField } from '../../components/form/Field';
import { OptionField } from '../../components/form/OptionField';
import { TextField } from '../../components/form/TextField';
import { SwitchRow } from '../../components/SwitchRow';
import { isEarlier, toCalendarDate } from '../../domain/calendarDates';
import { getReminderInstant } from '../../domain/reminders';
import { useAssessment } from '../../hooks/useAssessment';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { formatDatePattern, joinParts } from '../../i18n/format';
import { useAuthStore } from '../../store/authStore';
import { useClockStore } from '../../store/clockStore';
import { getMemberName } from '../../store/members';
import { useRemindersStore } from '../../store/remindersStore';
import { ReminderBanner } from './ReminderBanner';
import { formatVisitPurpose } from './visitText';

const VISIT_KINDS = ['ANC', 'PNC', 'other'];

function describeReminder(dueAt, isEnabled, { now, timeZone }) {
  if (!isEnabled) return t('schedule.form.remindersDisabled');
  const fireAt = getReminderInstant(toCalendarDate(dueAt, timeZone), timeZone);
  return t(isEarlier(now, fireAt) ? 'schedule.reminders.timing' : 'schedule.form.reminderPassed');
}

/** The reminder of a visit goes to its owner, who may be a colleague. */
function ReminderField({ dueAt, ownerId }) {
  const { value, setValue } = useField('reminder');
  const clock = useClockStore();
  const isOwnVisit = useAuthStore((state) => !ownerId || ownerId === state.account?.user.id);
  const isEnabled = useRemindersStore((state) => state.isEnabled || !isOwnVisit);
  const title = isOwnVisit
    ? t('schedule.form.reminder')
    : t('schedule.form.colleagueReminder', { name: getMemberName(ownerId) });
  return (
    <>
      <Card isCompact>
        <SwitchRow
          icon="notifications"
          title={title}
          subtitle={describeReminder(dueAt, isEnabled, clock)}
          value={value}
          onChange={setValue}
        />
      </Card>
      {value && isOwnVisit && <ReminderBanner />}
    </>
  );
}

export function VisitFields({ episode, ownerId }) {
  const assessment = useAssessment(episode);
  const timeZone = useClockStore((clock) => clock.timeZone);
  const visit = { dueAt: useField('dueAt').value, kind: useField('kind').value };
  const purpose = formatVisitPurpose({ visit, episode, assessment }, timeZone);
  const kindOptions = VISIT_KINDS.map((value) => ({
    value,
    label: t(`clinical.options.kind.${value}`),
  }));
  return (
    <>
      <Card>
        <DateTimeField
          name="dueAt"
          label={getFieldLabel('dueAt')}
          hint={joinParts(formatDatePattern(visit.dueAt, 'EEEE'), purpose)}
          isRequired
        />
        <OptionField name="kind" label={getFieldLabel('kind')} options={kindOptions} isRequired />
        <TextField
          name="notes"
          label={getFieldLabel('notes')}
          placeholder={t('schedule.form.notesPlaceholder')}
          multiline
        />
      </Card>
      <ReminderField dueAt={visit.dueAt} ownerId={ownerId} />
    </>
  );
}

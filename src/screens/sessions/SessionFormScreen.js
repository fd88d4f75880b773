import { useWatch } from 'react-hook-form';

import { zAncSessionContent, zPncSessionContent } from '../../api/generated/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { isUnderCare } from '../../domain/agenda';
import { toCalendarDate } from '../../domain/calendarDates';
import { getGaDaysAt } from '../../domain/gestation';
import { listSessionFindings } from '../../domain/liveFindings';
import { getKfCode } from '../../domain/postnatal';
import { findOpenLabour, getPostnatalDay, getPregnancyEnd } from '../../domain/pregnancyStatus';
import { TIME_VALIDITY_MINUTES } from '../../domain/validation/timeCheck';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';
import { asksForReason } from '../../store/sessionChanges';
import { AncFields } from './AncFields';
import { ReadingProvider } from './form/ReadingProvider';
import { ReasonCard } from './form/ReasonCard';
import { SessionDateCard } from './form/SessionDateCard';
import { NoNewSessionScreen } from './NoNewSessionScreen';
import { PncFields } from './PncFields';
import { formatSubtitle } from './sessionText';
import { createFormSchema, useSessionForm } from './useSessionForm';
import { getSessionParams } from './withRecords';

const FORM_KEYS = { date: true, notes: true, fields: true };
const SCHEMAS = {
  ANC: createFormSchema(zAncSessionContent.pick(FORM_KEYS).shape),
  PNC: createFormSchema(zPncSessionContent.pick(FORM_KEYS).shape),
};

function DeliveryRequiredScreen({ episode, navigation }) {
  const labour = findOpenLabour(episode.sessions);
  const action = labour
    ? {
        label: t('labour.recordBirth'),
        onPress: () => navigation.navigate('DeliveryForm', getSessionParams(labour)),
      }
    : {
        label: t('pregnancies.outcome.record'),
        onPress: () => navigation.navigate('OutcomeForm', { pregnancyId: episode.pregnancy.id }),
      };
  return (
    <Screen title={t('sessions.titles.PNC')} subtitle={episode.patient.name}>
      <EmptyState
        icon="event-note"
        title={t('sessions.deliveryRequired.title')}
        message={t('sessions.deliveryRequired.message')}
        action={action}
      />
    </Screen>
  );
}

function SessionForm({ episode, session, type, end, visitId, navigation }) {
  const timeZone = useClockStore((clock) => clock.timeZone);
  const pregnancyId = episode.pregnancy.id;

  function getPostnatalDayAt(instant) {
    return Math.max(0, getPostnatalDay(end.endedOn, toCalendarDate(instant, timeZone)));
  }

  function createDefaultValues(currentTime) {
    if (session) return { date: session.date, notes: session.notes, fields: session.fields };
    const fields = type === 'PNC' ? { pncVisit: getKfCode(getPostnatalDayAt(currentTime)) } : {};
    return { date: currentTime, fields };
  }

  const form = useSessionForm({
    draftKey: `session:${session?.id ?? `${pregnancyId}:${type}`}`,
    episode,
    session,
    visitId,
    schema: SCHEMAS[type],
    timeValidityMinutes: session ? null : TIME_VALIDITY_MINUTES.session,
    createDefaultValues,
    applyValues: (values) => ({
      ...(!session && { pregnancyId, type }),
      date: values.date,
      notes: values.notes ?? null,
      fields: values.fields,
    }),
    savedMessage: t(session ? 'sessions.amended' : 'sessions.saved'),
    onSaved: () => navigation.popTo('PatientDetail', { pregnancyId }),
  });
  const { id } = form.snapshot;
  const date = useWatch({ control: form.control, name: 'date' });

  return (
    <FormScreen
      form={form}
      title={t(session ? 'sessions.amend' : `sessions.titles.${type}`)}
      subtitle={formatSubtitle(episode, date)}
      submitLabel={t(session ? 'sessions.saveAmendment' : 'sessions.save')}
    >
      <SessionDateCard label={t('sessions.date')} isNew={!session} />
      {asksForReason(session) && <ReasonCard />}
      <ReadingProvider
        name="fields"
        schema={SCHEMAS[type].shape.fields}
        history={{ sessions: episode.sessions, before: date, excludedId: id }}
        listFindings={(fields) =>
          listSessionFindings({ id, type, date, fields }, { episode, timeZone })
        }
      >
        {type === 'ANC' ? (
          <AncFields episode={episode} gaDays={getGaDaysAt(episode.pregnancy, date, timeZone)} />
        ) : (
          <PncFields postnatalDay={getPostnatalDayAt(date)} isLoss={end.isLoss} />
        )}
      </ReadingProvider>
    </FormScreen>
  );
}

/** Records an ANC or PNC session, or amends `session`. */
export function SessionFormScreen(props) {
  const { episode, session, type = session.type } = props;
  const timeZone = useClockStore((clock) => clock.timeZone);
  const end = getPregnancyEnd(episode, timeZone);
  if (!session && !isUnderCare(episode)) {
    return <NoNewSessionScreen title={t(`sessions.titles.${type}`)} episode={episode} />;
  }
  if (type === 'PNC' && !end) return <DeliveryRequiredScreen {...props} />;
  return <SessionForm {...props} type={type} end={end} />;
}

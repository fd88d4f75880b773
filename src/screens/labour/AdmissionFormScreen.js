import { useWatch } from 'react-hook-form';

import { zIncSessionContent, zLabourObservation } from '../../api/generated/schemas';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { isUnderCare } from '../../domain/agenda';
import {
  findSessionErrors,
  findValueErrors,
  hasFinding,
} from '../../domain/validation/sessionRules';
import { TIME_VALIDITY_MINUTES } from '../../domain/validation/timeCheck';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { asksForReason } from '../../store/sessionChanges';
import { ReasonCard } from '../sessions/form/ReasonCard';
import { SessionDateCard } from '../sessions/form/SessionDateCard';
import { NoNewSessionScreen } from '../sessions/NoNewSessionScreen';
import { formatSubtitle } from '../sessions/sessionText';
import { createFormSchema, useSessionForm } from '../sessions/useSessionForm';
import { getSessionParams } from '../sessions/withRecords';
import { createObservationId } from './createObservationId';
import { ObservationFields } from './ObservationFields';

const AMENDMENT_SCHEMA = createFormSchema(
  zIncSessionContent.pick({ date: true, notes: true }).shape,
);
const ADMISSION_SCHEMA = AMENDMENT_SCHEMA.extend({
  observation: zLabourObservation.omit({ observedAt: true }),
});

function NotesCard() {
  return (
    <Card>
      <TextField name="notes" label={getFieldLabel('notes')} multiline />
    </Card>
  );
}

/** What she examines on admission becomes the first observation. */
function AdmissionForm({ episode, visitId, navigation }) {
  const pregnancyId = episode.pregnancy.id;

  function buildSession({ date, notes, observation }) {
    const observations = hasFinding(observation) ? [{ ...observation, observedAt: date }] : null;
    return { pregnancyId, type: 'INC', date, notes, fields: { observations } };
  }

  const form = useSessionForm({
    draftKey: `session:${pregnancyId}:INC`,
    episode,
    visitId,
    schema: ADMISSION_SCHEMA,
    timeValidityMinutes: TIME_VALIDITY_MINUTES.labour,
    createDefaultValues: (currentTime) => ({
      date: currentTime,
      observation: { id: createObservationId() },
    }),
    applyValues: buildSession,
    findErrors: (values, context) => [
      ...findSessionErrors({ ...buildSession(values), fields: {} }, context),
      ...findValueErrors(values.observation, 'observation.'),
    ],
    savedMessage: t('labour.admission.saved'),
    onSaved: (sessionId) => navigation.replace('Labour', { pregnancyId, sessionId }),
  });
  const [admittedAt, observationId] = useWatch({
    control: form.control,
    name: ['date', 'observation.id'],
  });

  return (
    <FormScreen
      form={form}
      title={t('labour.admission.title')}
      subtitle={formatSubtitle(episode, admittedAt)}
      submitLabel={t('labour.admission.submit')}
    >
      <SessionDateCard label={t('labour.admission.date')} isNew />
      <Banner message={t('labour.admission.hint')} />
      <ObservationFields
        episode={episode}
        session={{ id: form.snapshot.id, type: 'INC', date: admittedAt, fields: {} }}
        id={observationId}
        observedAt={admittedAt}
      />
      <NotesCard />
    </FormScreen>
  );
}

function AdmissionAmendmentForm({ episode, session, navigation }) {
  const form = useSessionForm({
    draftKey: `session:${session.id}`,
    episode,
    session,
    schema: AMENDMENT_SCHEMA,
    createDefaultValues: () => ({ date: session.date, notes: session.notes }),
    applyValues: ({ date, notes }) => ({ date, notes: notes ?? null }),
    savedMessage: t('sessions.amended'),
    onSaved: () => navigation.popTo('Labour', getSessionParams(session)),
  });
  return (
    <FormScreen
      form={form}
      title={t('labour.admission.amend')}
      subtitle={episode.patient.name}
      submitLabel={t('common.save')}
    >
      <SessionDateCard label={t('labour.admission.date')} />
      <NotesCard />
      {asksForReason(session) && <ReasonCard hint={t('labour.reasonHint')} />}
    </FormScreen>
  );
}

/** Admits her in labour, or amends the admission time and notes of the INC `session`. */
export function AdmissionFormScreen(props) {
  const { episode, session } = props;
  if (session) return <AdmissionAmendmentForm {...props} />;
  if (isUnderCare(episode)) return <AdmissionForm {...props} />;
  return <NoNewSessionScreen title={t('labour.admission.title')} episode={episode} />;
}

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { removeDraft } from '../../store/draftsStore';
import { asksForReason } from '../../store/sessionChanges';
import { findObservation } from '../labour/labourState';
import { CORRECTIONS } from './corrections';
import { ReasonCard } from './form/ReasonCard';
import { createFormSchema, useSessionForm } from './useSessionForm';
import { getSessionParams } from './withRecords';

const SCHEMA = createFormSchema({});

/**
 * Asks for the reason of `correction`, a key of CORRECTIONS, and applies it. `obsoleteDraftKey` is
 * the draft of the form that edits what the correction removes.
 */
export function SessionCorrectionScreen({
  episode,
  session,
  correction,
  observationId,
  obsoleteDraftKey,
  navigation,
}) {
  const { icon, tone, reasonCodes, buildContent, findErrors, returnsToLabour } =
    CORRECTIONS[correction];
  const text = t(`sessions.corrections.${correction}`);

  const form = useSessionForm({
    draftKey: `${correction}:${observationId ?? session.id}`,
    episode,
    session,
    schema: SCHEMA,
    createDefaultValues: () => ({}),
    // The draft holds only a reason, so it also applies to what was recorded after it.
    getBaseSession: () => session,
    applyValues: () => buildContent(session, observationId),
    findErrors: (values, context) =>
      findErrors({ ...session, ...buildContent(session, observationId) }, context),
    syncErrors: [],
    savedMessage: text.saved,
    onSaved() {
      if (obsoleteDraftKey) removeDraft(obsoleteDraftKey);
      if (returnsToLabour) navigation.popTo('Labour', getSessionParams(session));
      else navigation.popTo('PatientDetail', { pregnancyId: session.pregnancyId });
    },
  });
  const observation = findObservation(form.snapshot.openedSession, observationId);

  return (
    <FormScreen
      form={form}
      title={text.title}
      subtitle={episode.patient.name}
      submitLabel={text.submit}
      submitTone={tone}
    >
      <Card>
        <ListRow
          icon={icon}
          tone={tone}
          title={t(observation ? 'labour.observation.add' : `sessions.titles.${session.type}`)}
          subtitle={formatDateTime(observation?.observedAt ?? session.date)}
        />
        <AppText variant="secondary">{text.message}</AppText>
      </Card>
      {asksForReason(session) && <ReasonCard reasonCodes={reasonCodes} />}
    </FormScreen>
  );
}

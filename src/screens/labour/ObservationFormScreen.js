import { useState } from 'react';
import { useWatch } from 'react-hook-form';

import { zLabourObservation } from '../../api/generated/schemas';
import { OverflowMenu } from '../../components/BottomSheet';
import { FormScreen } from '../../components/form/FormScreen';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { isAfterBirth } from '../../domain/partograph';
import { findObservationErrors } from '../../domain/validation/sessionRules';
import { TIME_VALIDITY_MINUTES } from '../../domain/validation/timeCheck';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { asksForReason } from '../../store/sessionChanges';
import { buildCorrectionAction } from '../sessions/corrections';
import { ClinicalTimeField } from '../sessions/form/ClinicalTimeField';
import { ReasonCard } from '../sessions/form/ReasonCard';
import { createFormSchema, useSessionForm } from '../sessions/useSessionForm';
import { getSessionParams } from '../sessions/withRecords';
import { createObservationId } from './createObservationId';
import { findObservation } from './labourState';
import { ObservationFields } from './ObservationFields';

const SCHEMA = createFormSchema({ observation: zLabourObservation });

function applyObservation({ observation }, { fields }) {
  const otherObservations = (fields.observations ?? []).filter(({ id }) => id !== observation.id);
  return { fields: { ...fields, observations: [...otherObservations, observation] } };
}

/** Returns the errors of `findObservationErrors` with the field names of ObservationFields. */
function findObservationFieldErrors(observation, context) {
  return findObservationErrors(observation, context).map((error) => ({
    ...error,
    field: `observation.${error.field}`,
  }));
}

function listObservationSyncErrors({ syncErrors }, observationId) {
  const path = `fields.observations.${observationId}`;
  return syncErrors
    .filter(({ field }) => field.startsWith(path))
    .map((error) => ({ ...error, field: error.field.replace(path, 'observation') }));
}

function ObservationForm({ episode, session, observationId, navigation }) {
  const draftKey = `observation:${observationId ?? session.id}`;
  const form = useSessionForm({
    draftKey,
    episode,
    session,
    schema: SCHEMA,
    timeValidityMinutes: observationId ? null : TIME_VALIDITY_MINUTES.labour,
    createDefaultValues: (currentTime) => ({
      observation: findObservation(session, observationId) ?? {
        id: createObservationId(),
        observedAt: currentTime,
      },
    }),
    applyValues: applyObservation,
    findErrors: ({ observation }, { now }) =>
      findObservationFieldErrors(observation, { session, now }),
    syncErrors: listObservationSyncErrors(session, observationId),
    savedMessage: t('labour.observation.saved'),
    onSaved: () => navigation.popTo('Labour', getSessionParams(session)),
  });
  const [id, observedAt] = useWatch({
    control: form.control,
    name: ['observation.id', 'observation.observedAt'],
  });
  const newTitleKey = isAfterBirth(session, observedAt) ? 'fourthStageTitle' : 'title';
  const removeAction = buildCorrectionAction(navigation, session, {
    correction: 'removeObservation',
    obsoleteDraftKey: draftKey,
    observationId,
  });

  return (
    <FormScreen
      form={form}
      title={t(`labour.observation.${observationId ? 'amend' : newTitleKey}`)}
      subtitle={episode.patient.name}
      headerTrailing={observationId && <OverflowMenu actions={[removeAction]} />}
      submitLabel={t('labour.observation.save')}
    >
      <ClinicalTimeField name="observation.observedAt" label={getFieldLabel('observedAt')} isCard />
      {observationId && asksForReason(session) && <ReasonCard />}
      <ObservationFields
        episode={episode}
        session={session}
        id={id}
        observedAt={observedAt}
        autoFocus={!observationId}
      />
    </FormScreen>
  );
}

/** Appends an observation to the INC `session`, or corrects the observation `observationId`. */
export function ObservationFormScreen(props) {
  const { session, observationId } = props;
  // Read once, because the screen stays mounted while the removal of its observation closes it.
  const [isMissing] = useState(observationId && !findObservation(session, observationId));
  return isMissing ? <MissingRecordScreen /> : <ObservationForm {...props} />;
}

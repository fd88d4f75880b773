import { z } from 'zod';

import { zPregnancyContent } from '../../api/generated/schemas';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { OptionField } from '../../components/form/OptionField';
import { findClosureErrors } from '../../domain/validation/pregnancyRules';
import { listVisitsToCancel } from '../../domain/visits';
import { findFieldSchema } from '../../hooks/formValidation';
import { useAssessment } from '../../hooks/useAssessment';
import { useRecordForm } from '../../hooks/useRecordForm';
import { t } from '../../i18n';
import { formatFieldValue, getFieldLabel } from '../../i18n/clinicalText';
import { readClock, useClockStore } from '../../store/clockStore';
import { showSnackbar } from '../../store/feedbackStore';
import { saveChanges } from '../../store/recordsStore';
import { buildClosure } from '../../store/sessionChanges';

const SCHEMA = z.object({
  closureReason: findFieldSchema(zPregnancyContent, ['closureReason']),
  closedOn: findFieldSchema(zPregnancyContent, ['closedOn']),
});

export function ClosePregnancyScreen({ episode, navigation }) {
  const { patient, pregnancy } = episode;
  const params = { pregnancyId: pregnancy.id };
  const today = useClockStore((clock) => clock.today);
  const { endedOn } = useAssessment(episode);
  const visitCount = listVisitsToCancel(episode.visits, 'closure').length;

  const form = useRecordForm({
    draftKey: `closure:${pregnancy.id}`,
    createSnapshot: () => ({ pregnancy }),
    schema: SCHEMA,
    defaultValues: {
      closedOn: pregnancy.closedOn ?? today,
      closureReason: pregnancy.closureReason,
    },
    findErrors: ({ closedOn }) => findClosureErrors(closedOn, { episode, ...readClock() }),
    syncErrors: pregnancy.syncErrors,
    async onSave(closure, snapshot) {
      await saveChanges(buildClosure(episode, { ...snapshot, closure }));
      showSnackbar(t('pregnancies.closure.saved'));
      navigation.popTo('PatientDetail', params);
    },
  });
  const reasonOptions = SCHEMA.shape.closureReason.options.map((value) => ({
    value,
    label: formatFieldValue('closureReason', value),
  }));
  const outcomeAction = {
    label: t('pregnancies.outcome.record'),
    onPress: () => navigation.navigate('OutcomeForm', params),
  };

  return (
    <FormScreen
      form={form}
      title={t('pregnancies.closure.title')}
      subtitle={patient.name}
      submitLabel={t('pregnancies.closure.submit')}
    >
      {!endedOn && (
        <Banner
          tone="amber"
          title={t('pregnancies.closure.noOutcome')}
          message={t('pregnancies.closure.noOutcomeAdvice')}
          actions={[outcomeAction]}
        />
      )}
      <Card>
        <OptionField
          name="closureReason"
          label={getFieldLabel('closureReason')}
          options={reasonOptions}
          columnCount={1}
          isRequired
        />
        <DateField
          name="closedOn"
          label={getFieldLabel('closedOn')}
          maximumDate={today}
          isRequired
        />
        <Banner tone="neutral" message={t('pregnancies.closure.explanation')} />
        {visitCount > 0 && (
          <Banner
            tone="amber"
            icon="event-busy"
            message={t('pregnancies.closure.cancelledVisits', { count: visitCount })}
          />
        )}
      </Card>
    </FormScreen>
  );
}

import { zIncFields } from '../../api/generated/schemas';
import { OverflowMenu } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { DateTimeField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { listSessionFindings } from '../../domain/liveFindings';
import { normalizeNewborn } from '../../domain/outcomes';
import { TIME_VALIDITY_MINUTES } from '../../domain/validation/timeCheck';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { useClockStore } from '../../store/clockStore';
import { asksForReason } from '../../store/sessionChanges';
import { buildCorrectionAction } from '../sessions/corrections';
import { ChoiceField } from '../sessions/form/ChoiceField';
import { ClinicalTimeField } from '../sessions/form/ClinicalTimeField';
import { FindingBanners } from '../sessions/form/FindingBanners';
import { MeasurementField } from '../sessions/form/MeasurementField';
import { ReadingProvider } from '../sessions/form/ReadingProvider';
import { ReasonCard } from '../sessions/form/ReasonCard';
import { createFormSchema, useSessionForm } from '../sessions/useSessionForm';
import { getSessionParams } from '../sessions/withRecords';
import { createNewbornValues, NewbornFields } from './NewbornFields';

const SCHEMA = createFormSchema({
  fields: zIncFields.omit({ observations: true, disposition: true }),
});

function createDeliveryValues(session, currentTime) {
  const { observations, disposition, newborns, ...delivery } = session.fields;
  return {
    fields: { deliveredAt: currentTime, ...delivery, newborns: createNewbornValues(newborns) },
  };
}

function normalizeValues({ fields, ...values }) {
  return { ...values, fields: { ...fields, newborns: fields.newborns.map(normalizeNewborn) } };
}

/** Records or amends the birth, the newborns and the third stage of the INC `session`. */
export function DeliveryFormScreen({ episode, session, navigation }) {
  const timeZone = useClockStore((clock) => clock.timeZone);
  const draftKey = `delivery:${session.id}`;
  const form = useSessionForm({
    draftKey,
    episode,
    session,
    schema: SCHEMA,
    timeValidityMinutes: session.fields.deliveredAt ? null : TIME_VALIDITY_MINUTES.labour,
    createDefaultValues: (currentTime) => createDeliveryValues(session, currentTime),
    normalizeValues,
    applyValues: (values, { fields }) => ({ fields: { ...fields, ...values.fields } }),
    savedMessage: t('labour.delivery.saved'),
    onSaved: () => navigation.popTo('Labour', getSessionParams(session)),
  });
  const isAmendment = Boolean(form.snapshot.openedSession.fields.deliveredAt);
  const removeAction = buildCorrectionAction(navigation, session, {
    correction: 'removeDelivery',
    obsoleteDraftKey: draftKey,
  });

  return (
    <FormScreen
      form={form}
      title={t(isAmendment ? 'labour.delivery.title' : 'labour.recordBirth')}
      subtitle={episode.patient.name}
      headerTrailing={isAmendment && <OverflowMenu actions={[removeAction]} />}
      submitLabel={t('labour.delivery.save')}
    >
      <ReadingProvider
        name="fields"
        schema={SCHEMA.shape.fields}
        listFindings={(fields) =>
          listSessionFindings({ ...session, fields }, { episode, timeZone })
        }
      >
        <Card>
          <ClinicalTimeField name="fields.deliveredAt" label={getFieldLabel('deliveredAt')} />
          <ChoiceField field="deliveryMode" />
        </Card>
        <NewbornFields name="fields.newborns" />
        <Card title={t('labour.delivery.thirdStage')}>
          <DateTimeField
            name="fields.placentaDeliveredAt"
            label={getFieldLabel('placentaDeliveredAt')}
            hint={t('labour.delivery.placentaHint')}
          />
          <MeasurementField field="bloodLossMl" />
          <FindingBanners fields={['bloodLossMl']} />
        </Card>
      </ReadingProvider>
      {isAmendment && asksForReason(session) && <ReasonCard hint={t('labour.reasonHint')} />}
    </FormScreen>
  );
}

import { useWatch } from 'react-hook-form';
import { z } from 'zod';

import { zPregnancyOutcome } from '../../api/generated/schemas';
import { Banner } from '../../components/Banner';
import { OverflowMenu } from '../../components/BottomSheet';
import { Card } from '../../components/Card';
import { DateField } from '../../components/form/DateField';
import { FormScreen } from '../../components/form/FormScreen';
import { Screen } from '../../components/Screen';
import { EmptyState } from '../../components/States';
import { normalizeOutcome } from '../../domain/outcomes';
import { findOpenLabour, getPregnancyEnd } from '../../domain/pregnancyStatus';
import { findOutcomeErrors } from '../../domain/validation/pregnancyRules';
import { useRecordForm } from '../../hooks/useRecordForm';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { readClock, useClockStore } from '../../store/clockStore';
import { removeDraft } from '../../store/draftsStore';
import { requestConfirmation, showSnackbar } from '../../store/feedbackStore';
import { saveChanges } from '../../store/recordsStore';
import { saveWithFeedback } from '../../store/saveWithFeedback';
import { buildOutcomeUpdate } from '../../store/sessionChanges';
import { createNewbornValues, NewbornFields } from '../labour/NewbornFields';
import { ChoiceField } from '../sessions/form/ChoiceField';
import { FindingBanners } from '../sessions/form/FindingBanners';
import { MeasurementField } from '../sessions/form/MeasurementField';
import { ReadingProvider } from '../sessions/form/ReadingProvider';

const SCHEMA = z.object({ outcome: zPregnancyOutcome });

function DetailFields({ type }) {
  const isBirth = type !== 'miscarriage';
  const locationLabel = isBirth
    ? getFieldLabel('deliveryLocation')
    : t('pregnancies.outcome.careLocation');
  return (
    <>
      <Card title={t('pregnancies.outcome.details')}>
        <ChoiceField field="deliveryLocation" label={locationLabel} />
        {isBirth && <ChoiceField field="deliveryMode" />}
        <MeasurementField field="bloodLossMl" />
        <FindingBanners fields={['bloodLossMl']} />
      </Card>
      {isBirth && <NewbornFields name="outcome.newborns" isStillbirth={type === 'stillbirth'} />}
    </>
  );
}

function OutcomeForm({ episode, labourAction, navigation }) {
  const { patient, pregnancy } = episode;
  const today = useClockStore((clock) => clock.today);
  const draftKey = `outcome:${pregnancy.id}`;

  const form = useRecordForm({
    draftKey,
    createSnapshot: () => ({ pregnancy }),
    schema: SCHEMA,
    defaultValues: {
      outcome: { ...pregnancy.outcome, newborns: createNewbornValues(pregnancy.outcome?.newborns) },
    },
    buildContent: ({ outcome }) => ({ outcome: normalizeOutcome(outcome) }),
    findErrors: ({ outcome }) => findOutcomeErrors(outcome, { episode, ...readClock() }),
    syncErrors: pregnancy.syncErrors,
    async onSave({ outcome }, snapshot) {
      await saveChanges(buildOutcomeUpdate(episode, { ...snapshot, outcome }));
      showSnackbar(t('pregnancies.outcome.saved'));
      navigation.goBack();
    },
  });
  const type = useWatch({ control: form.control, name: 'outcome.type' });

  async function handleRemove() {
    const errors = findOutcomeErrors(null, { episode, ...readClock() });
    if (errors.length > 0) return form.showErrors(errors);
    const isConfirmed = await requestConfirmation({
      title: t('pregnancies.outcome.removeQuestion'),
      message: t('pregnancies.outcome.removeMessage'),
      confirmLabel: t('pregnancies.outcome.remove'),
      tone: 'red',
    });
    const changes = [{ record: pregnancy, content: { outcome: null } }];
    if (isConfirmed && (await saveWithFeedback(changes, t('pregnancies.outcome.removed')))) {
      removeDraft(draftKey);
      navigation.goBack();
    }
  }

  const removeAction = {
    icon: 'delete-outline',
    tone: 'red',
    title: t('pregnancies.outcome.remove'),
    onPress: handleRemove,
  };
  return (
    <FormScreen
      form={form}
      title={t('pregnancies.outcome.title')}
      subtitle={patient.name}
      headerTrailing={pregnancy.outcome && <OverflowMenu actions={[removeAction]} />}
      submitLabel={t('pregnancies.outcome.save')}
    >
      {labourAction && !pregnancy.outcome && (
        <Banner message={t('pregnancies.outcome.openLabour')} actions={[labourAction]} />
      )}
      <ReadingProvider name="outcome" schema={zPregnancyOutcome}>
        <Card>
          <ChoiceField
            field="type"
            label={t('pregnancies.outcome.type')}
            columnCount={1}
            isRequired
          />
          <DateField
            name="outcome.date"
            label={t('pregnancies.outcome.date')}
            maximumDate={today}
            isRequired
          />
        </Card>
        {type && <DetailFields type={type} />}
      </ReadingProvider>
    </FormScreen>
  );
}

/** Records or edits how a pregnancy ended outside a labour record, such as a birth elsewhere. */
export function OutcomeFormScreen({ episode, navigation }) {
  const { patient, pregnancy, sessions } = episode;
  const timeZone = useClockStore((clock) => clock.timeZone);
  const deliverySessionId = getPregnancyEnd(episode, timeZone)?.sessionId;
  const sessionId = deliverySessionId ?? findOpenLabour(sessions)?.id;
  const labourAction = sessionId && {
    label: t('labour.open'),
    onPress: () => navigation.popTo('Labour', { pregnancyId: pregnancy.id, sessionId }),
  };

  if (!deliverySessionId || pregnancy.outcome) {
    return <OutcomeForm episode={episode} labourAction={labourAction} navigation={navigation} />;
  }
  return (
    <Screen title={t('pregnancies.outcome.title')} subtitle={patient.name}>
      <EmptyState
        icon="assignment-turned-in"
        action={labourAction}
        {...t('pregnancies.outcome.inLabourRecord')}
      />
    </Screen>
  );
}

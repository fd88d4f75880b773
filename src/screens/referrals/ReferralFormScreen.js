import { useNavigation } from '@react-navigation/native';
import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { zReferralContent } from '../../api/generated/schemas';
import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { DateTimeField } from '../../components/form/DateField';
import { useField } from '../../components/form/Field';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { toClinicalTime } from '../../domain/calendarDates';
import { findReferralErrors } from '../../domain/validation/referralRules';
import { findIntroducedErrors } from '../../domain/validation/ruleErrors';
import { createTimeCheck, TIME_VALIDITY_MINUTES } from '../../domain/validation/timeCheck';
import { useAssessment } from '../../hooks/useAssessment';
import { useEpisode } from '../../hooks/useEpisodes';
import { useRecordForm } from '../../hooks/useRecordForm';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { formatRecentDrugs, formatReferralReason } from '../../i18n/referralText';
import { getPlatform } from '../../services/platform';
import { readClock } from '../../store/clockStore';
import { showSnackbar } from '../../store/feedbackStore';
import { saveChanges } from '../../store/recordsStore';
import { readValidationClock } from '../../store/sessionChanges';
import { ClinicalTimeField, findStaleTimeErrors } from '../sessions/form/ClinicalTimeField';
import { DestinationField } from './DestinationField';

function getInitialValues({
  referredAt,
  destination,
  reason,
  treatment,
  isRefused = false,
  returnedAt,
}) {
  return { referredAt, destination, reason, treatment, isRefused, returnedAt };
}

/** A woman who refused never left, so she has no return. */
function ReturnField() {
  const { value: isRefused } = useField('isRefused');
  return isRefused ? null : <DateTimeField name="returnedAt" label={getFieldLabel('returnedAt')} />;
}

function ReferralForm({ episode, referral, initialReason }) {
  const navigation = useNavigation();
  const assessment = useAssessment(episode);
  const pregnancyId = episode.pregnancy.id;

  function createDefaultValues() {
    if (referral) return getInitialValues(referral);
    const { now } = readClock();
    return {
      referredAt: toClinicalTime(now),
      timeCheck: createTimeCheck(now, TIME_VALIDITY_MINUTES.session),
      reason: initialReason || formatReferralReason(assessment) || null,
      treatment: formatRecentDrugs(episode, now) || null,
      isRefused: false,
    };
  }

  const [defaultValues] = useState(createDefaultValues);
  const form = useRecordForm({
    draftKey: `referral:${referral?.id ?? pregnancyId}`,
    createSnapshot: () =>
      referral
        ? { record: referral }
        : { recordType: 'referral', id: getPlatform().crypto.createId() },
    schema: zReferralContent,
    defaultValues,
    buildContent: (values) => ({
      ...values,
      pregnancyId,
      returnedAt: values.isRefused ? null : values.returnedAt,
    }),
    findErrors: (content, { record }) => [
      ...findIntroducedErrors(content, record, (candidate) =>
        findReferralErrors(candidate, readValidationClock()),
      ),
      ...findStaleTimeErrors(content),
    ],
    syncErrors: referral?.syncErrors,
    async onSave(content, snapshot) {
      await saveChanges([{ ...snapshot, content }]);
      showSnackbar(t('progress.referral.saved'));
      if (referral) navigation.goBack();
      else navigation.replace('ReferralDetail', { pregnancyId, referralId: snapshot.id });
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(referral ? 'progress.referral.edit' : 'progress.referral.record')}
      subtitle={episode.patient.name}
      submitLabel={t('progress.referral.save')}
    >
      <ClinicalTimeField name="referredAt" label={getFieldLabel('referredAt')} isCard />
      <Card>
        <DestinationField patientId={episode.patient.id} />
      </Card>
      <Card>
        <TextField name="reason" label={getFieldLabel('reason')} multiline style={styles.reason} />
        <TextField
          name="treatment"
          label={getFieldLabel('treatment')}
          hint={t('progress.referral.treatmentHint')}
          multiline
        />
        <CheckboxField name="isRefused" label={t('progress.referral.refusal')} tone="red" />
        {referral && <ReturnField />}
      </Card>
    </FormScreen>
  );
}

export function ReferralFormScreen({ route }) {
  const { pregnancyId, referralId, reason } = route.params;
  const episode = useEpisode(pregnancyId);
  const referral = episode?.referrals.find(({ id }) => id === referralId);
  if (!episode || (referralId && !referral)) return <MissingRecordScreen />;
  return <ReferralForm episode={episode} referral={referral} initialReason={reason} />;
}

const styles = StyleSheet.create({
  reason: { minHeight: 128 },
});

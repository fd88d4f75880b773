import { zConsultationAnswer } from '../../../api/generated/schemas';
import { getConsultationResource } from '../../../api/resources';
import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { FormScreen } from '../../../components/form/FormScreen';
import { OptionField } from '../../../components/form/OptionField';
import { TextField } from '../../../components/form/TextField';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { useServerData } from '../../../hooks/useServerData';
import { t } from '../../../i18n';
import { answerConsultation } from '../../../store/consultationActions';
import { showSnackbar } from '../../../store/feedbackStore';
import { CONCLUSION_TONES, formatConclusion } from '../../ctg/Conclusion';
import { formatPatient } from '../consultationText';
import { MessageList } from '../MessageList';
import { SendFooter } from '../SendFooter';
import { WithdrawnBanner } from '../StatusCard';

function listConclusionOptions() {
  return Object.entries(CONCLUSION_TONES).map(([value, tone]) => ({
    value,
    tone,
    label: formatConclusion(value),
  }));
}

/** The form stays when the consultation is withdrawn or taken over, so the advice is not lost. */
export function AnswerScreen({ route, navigation }) {
  const { consultationId } = route.params;
  const query = useServerData(getConsultationResource(consultationId));
  const consultation = query.data;
  const isUnavailable = !consultation && !query.isLoading && !query.error;
  const form = useRecordForm({
    draftKey: `consultationAnswer/${consultationId}`,
    createSnapshot: () => ({}),
    schema: zConsultationAnswer,
    defaultValues: { conclusion: null, advice: null },
    async onSave(answer) {
      await answerConsultation(consultationId, answer);
      showSnackbar(t('consultations.answer.sent'));
      if (navigation.isFocused()) navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t('consultations.answer.title')}
      subtitle={consultation && formatPatient(consultation)}
      footer={<SendFooter form={form} label={t('consultations.answer.send')} />}
    >
      {isUnavailable && <Banner tone="amber" message={t('errors.consultation_unavailable')} />}
      {consultation?.status === 'withdrawn' && <WithdrawnBanner />}
      <Card>
        <OptionField
          isRequired
          name="conclusion"
          label={t('consultations.conclusion')}
          options={listConclusionOptions()}
          columnCount={1}
        />
        <TextField multiline name="advice" label={t('consultations.answer.advice')} />
        <AppText variant="secondary">{t('consultations.answer.finalNote')}</AppText>
      </Card>
      {/* Answering marks the thread as read, so it must be readable here. */}
      {consultation && <MessageList consultation={consultation} />}
    </FormScreen>
  );
}

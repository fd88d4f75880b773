import { zConsultationRequest } from '../../api/generated/schemas';
import { AppText } from '../../components/AppText';
import { Avatar } from '../../components/Avatar';
import { Banner } from '../../components/Banner';
import { Card } from '../../components/Card';
import { FormScreen } from '../../components/form/FormScreen';
import { TextField } from '../../components/form/TextField';
import { ListRow } from '../../components/ListRow';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { zPhoneNumber } from '../../hooks/formValidation';
import { useEpisode } from '../../hooks/useEpisodes';
import { useRecordForm } from '../../hooks/useRecordForm';
import { t } from '../../i18n';
import { getPlatform } from '../../services/platform';
import { useAuthStore } from '../../store/authStore';
import { requestConsultation } from '../../store/consultationActions';
import { removeDraft } from '../../store/draftsStore';
import { showSnackbar } from '../../store/feedbackStore';
import { appendMessageText } from '../../store/messageDrafts';
import { syncNow } from '../../store/syncStore';
import { formatRecording } from '../ctg/ctgText';
import { CtgWarningBanners } from '../ctg/CtgWarnings';
import { useCachedCtg } from '../ctg/useCachedCtg';
import { SendFooter } from './SendFooter';

const REQUEST_SCHEMA = zConsultationRequest.extend({ callbackPhone: zPhoneNumber.nullish() });

export function ConsultationRequestScreen({ route, navigation }) {
  const { ctgId, pregnancyId } = route.params;
  const episode = useEpisode(pregnancyId);
  const ctg = useCachedCtg(ctgId).data;
  const accountPhone = useAuthStore((state) => state.account?.user.phone ?? null);
  const draftKey = `consultationRequest/${ctgId}`;
  const form = useRecordForm({
    draftKey,
    createSnapshot: () => ({ id: getPlatform().crypto.createId() }),
    schema: REQUEST_SCHEMA,
    defaultValues: { question: null, callbackPhone: accountPhone },
    buildContent: (values, { id }) => ({ ...values, id, ctgId, pregnancyId }),
    async onSave(request) {
      // The server builds the summary from the records that it has.
      if (episode.isPending) await syncNow();
      const { id: consultationId } = await requestConsultation(request);
      showSnackbar(t('consultations.request.sent'));
      if (navigation.isFocused()) navigation.replace('Consultation', { consultationId });
    },
  });
  if (!episode) return <MissingRecordScreen />;

  function handleContinueAsMessage() {
    const { consultationId } = ctg;
    appendMessageText(consultationId, form.getValues('question'));
    removeDraft(draftKey);
    navigation.replace('Consultation', { consultationId });
  }

  const continueAction = {
    label: t('consultations.request.continueAsMessage'),
    onPress: handleContinueAsMessage,
  };
  const { name } = episode.patient;
  return (
    <FormScreen
      form={form}
      title={t('consultations.request.title')}
      footer={
        <SendFooter
          form={form}
          label={t('consultations.request.send')}
          errorActions={ctg?.consultationId ? [continueAction] : []}
        />
      }
    >
      <Card isCompact>
        <ListRow
          leading={<Avatar name={name} />}
          title={name}
          subtitle={ctg && formatRecording(ctg)}
        />
      </Card>
      {ctg && <CtgWarningBanners ctg={ctg} />}
      {episode.isPending && (
        <Banner
          tone="amber"
          icon="cloud-upload"
          title={t('consultations.request.pendingTitle')}
          message={t('consultations.request.pendingMessage')}
        />
      )}
      <Card>
        <TextField
          multiline
          name="question"
          label={t('consultations.request.question')}
          placeholder={t('consultations.request.placeholder')}
        />
        <TextField
          kind="phone"
          name="callbackPhone"
          label={t('consultations.request.callbackPhone')}
          hint={t('consultations.request.callbackPhoneHint')}
        />
        <AppText variant="secondary">{t('consultations.request.summaryNote')}</AppText>
      </Card>
    </FormScreen>
  );
}

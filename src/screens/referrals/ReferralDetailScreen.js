import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Button, IconButton } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { SyncChip } from '../../components/Chip';
import { Column, Row } from '../../components/Layout';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { getReferralStatus } from '../../domain/referrals';
import { useAssessment } from '../../hooks/useAssessment';
import { useEpisode } from '../../hooks/useEpisodes';
import { t } from '../../i18n';
import { formatFieldValue, getFieldLabel } from '../../i18n/clinicalText';
import { formatDateTime, joinParts } from '../../i18n/format';
import { buildReferralLetter } from '../../services/documents/referralLetter';
import { getMemberName } from '../../store/members';
import { SensitiveDataSwitch, ShareButton } from '../progress/SharingControls';
import { useDocumentSharing } from '../progress/useDocumentSharing';
import { recordReturn } from './recordReturn';
import { ReferralStatusChip } from './ReferralStatusChip';

const DETAIL_FIELDS = ['reason', 'treatment', 'returnedAt'];

function SummaryCard({ referral, status }) {
  return (
    <Card>
      <Row isWrapping>
        <ReferralStatusChip status={status} />
        <SyncChip record={referral} />
      </Row>
      <Column>
        <AppText variant="title">{referral.destination}</AppText>
        <AppText variant="secondary">
          {joinParts(formatDateTime(referral.referredAt), getMemberName(referral.createdBy))}
        </AppText>
      </Column>
      {DETAIL_FIELDS.filter((field) => referral[field]).map((field) => (
        <Column key={field}>
          <AppText variant="caption">{getFieldLabel(field)}</AppText>
          <AppText>{formatFieldValue(field, referral[field])}</AppText>
        </Column>
      ))}
    </Card>
  );
}

function FollowUpCard({ referral, isPregnant }) {
  const navigation = useNavigation();
  return (
    <Card title={t('progress.referral.followUp')}>
      <AppText variant="secondary">{t('progress.referral.followUpHint')}</AppText>
      <ButtonRow>
        <Button
          variant="outline"
          label={t('progress.referral.recordReturn')}
          onPress={() => recordReturn(referral)}
        />
        {isPregnant && (
          <Button
            variant="outline"
            label={t('progress.referral.recordOutcome')}
            onPress={() =>
              navigation.navigate('OutcomeForm', { pregnancyId: referral.pregnancyId })
            }
          />
        )}
      </ButtonRow>
    </Card>
  );
}

export function ReferralDetailScreen({ navigation, route }) {
  const { pregnancyId, referralId } = route.params;
  const episode = useEpisode(pregnancyId);
  const assessment = useAssessment(episode);
  const sharing = useDocumentSharing();
  const referral = episode?.referrals.find(({ id }) => id === referralId);
  if (!referral) return <MissingRecordScreen />;
  const status = getReferralStatus(referral, assessment);

  function handleShare() {
    sharing.shareDocument((options) => buildReferralLetter(episode, referral, options));
  }

  return (
    <Screen
      title={t('progress.referral.title')}
      subtitle={episode.patient.name}
      headerTrailing={
        <IconButton
          icon="edit"
          label={t('progress.referral.edit')}
          onPress={() => navigation.navigate('ReferralForm', { pregnancyId, referralId })}
        />
      }
      footer={
        <ShareButton sharing={sharing} label={t('documents.letter.share')} onPress={handleShare} />
      }
    >
      <SummaryCard referral={referral} status={status} />
      <Card title={t('documents.letter.title')}>
        <AppText variant="secondary">{t('documents.letter.description')}</AppText>
        <SensitiveDataSwitch sharing={sharing} />
      </Card>
      {status === 'open' && <FollowUpCard referral={referral} isPregnant={!assessment.endedOn} />}
    </Screen>
  );
}

import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SyncChip } from '../../components/Chip';
import { DividedList, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
import { getReferralStatus } from '../../domain/referrals';
import { useAssessment } from '../../hooks/useAssessment';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { recordReturn } from './recordReturn';
import { ReferralStatusChip } from './ReferralStatusChip';

function ReferralRow({ referral, tone, children }) {
  const navigation = useNavigation();
  const { id: referralId, pregnancyId } = referral;
  return (
    <ListRow
      icon="local-hospital"
      tone={tone}
      title={referral.destination}
      subtitle={formatDateTime(referral.referredAt)}
      onPress={() => navigation.navigate('ReferralDetail', { pregnancyId, referralId })}
    >
      {children}
    </ListRow>
  );
}

function OpenReferralCard({ referral }) {
  return (
    <Card
      title={t('clinical.awaitingReferral')}
      trailing={<SyncChip record={referral} />}
      style={styles.openCard}
    >
      <ReferralRow referral={referral} tone="amber" />
      <Button
        variant="outline"
        label={t('progress.referral.recordReturn')}
        onPress={() => recordReturn(referral)}
      />
    </Card>
  );
}

/** The open referral with its action, then the others, latest first. */
export function ReferralCards({ episode }) {
  const assessment = useAssessment(episode);
  const { openReferral } = assessment;
  const otherReferrals = episode.referrals.filter(({ id }) => id !== openReferral?.id).reverse();
  return (
    <>
      {openReferral && <OpenReferralCard referral={openReferral} />}
      {otherReferrals.length > 0 && (
        <Card isCompact>
          <DividedList>
            {otherReferrals.map((referral) => (
              <ReferralRow key={referral.id} referral={referral} tone="neutral">
                <Row isWrapping gap="xs" style={styles.chips}>
                  <ReferralStatusChip status={getReferralStatus(referral, assessment)} />
                  <SyncChip record={referral} />
                </Row>
              </ReferralRow>
            ))}
          </DividedList>
        </Card>
      )}
    </>
  );
}

const styles = StyleSheet.create({
  openCard: { gap: SPACING.xs },
  chips: { marginTop: SPACING.xs },
});

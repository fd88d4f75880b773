import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../../components/AppText';
import { Banner } from '../../../components/Banner';
import { Button } from '../../../components/Button';
import { Card } from '../../../components/Card';
import { Icon } from '../../../components/Icon';
import { Row } from '../../../components/Layout';
import { SPACING, TONES } from '../../../constants/theme';
import { t } from '../../../i18n';
import { formatAlerts } from '../../../i18n/clinicalText';

/** "Refer now" until a referral is recorded. The findings stay until they are assessed again. */
export function AlertCard({ pregnancyId, alerts }) {
  const navigation = useNavigation();
  if (alerts.length === 0) return null;
  if (alerts.every(({ isActedOn }) => isActedOn)) {
    return <Banner tone="red" message={formatAlerts(alerts).join('\n')} />;
  }
  return (
    <Card role="alert" style={styles.card}>
      <Row>
        <Icon name="emergency" tone="red" />
        <AppText variant="title" tone="red">
          {t('clinical.referNow')}
        </AppText>
      </Row>
      {formatAlerts(alerts).map((line) => (
        <AppText key={line} variant="label">
          {line}
        </AppText>
      ))}
      <Button
        tone="red"
        label={t('patients.actions.refer')}
        onPress={() => navigation.navigate('ReferralForm', { pregnancyId })}
      />
    </Card>
  );
}

const styles = StyleSheet.create({
  card: { gap: SPACING.sm, borderWidth: 1, borderColor: TONES.red.color },
});

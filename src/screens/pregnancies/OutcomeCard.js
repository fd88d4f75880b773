import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { t } from '../../i18n';
import { formatMeasurement, joinFieldValues } from '../../i18n/clinicalText';
import { formatDate } from '../../i18n/format';
import { BirthSummary } from '../labour/BirthSummary';

/** The recorded outcome among the sessions. It opens the outcome's form. */
export function OutcomeCard({ pregnancy }) {
  const navigation = useNavigation();
  const { outcome } = pregnancy;
  return (
    <Card onPress={() => navigation.navigate('OutcomeForm', { pregnancyId: pregnancy.id })}>
      <Row isWrapping>
        <Chip tone="accent" label={t('pregnancies.outcome.title')} />
        <AppText variant="emphasis">{formatDate(outcome.date)}</AppText>
        <SyncChip record={pregnancy} />
      </Row>
      <BirthSummary
        title={joinFieldValues(['type', 'deliveryMode', 'deliveryLocation'], outcome)}
        newborns={outcome.newborns}
      />
      {outcome.bloodLossMl != null && (
        <AppText variant="secondary">
          {formatMeasurement({ field: 'bloodLossMl', value: outcome.bloodLossMl })}
        </AppText>
      )}
    </Card>
  );
}

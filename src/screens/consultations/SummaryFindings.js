import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip } from '../../components/Chip';
import { Column, DividedList, Row } from '../../components/Layout';
import { SPACING } from '../../constants/theme';
import { t } from '../../i18n';
import { formatFieldValue, getFieldLabel } from '../../i18n/clinicalText';
import { formatInstant } from '../ctg/ctgText';

const FINDING_FIELDS = ['pulseBpm', 'temperatureC', 'hbGdl', 'proteinuria', 'presentation'];
const LABOUR_FIELDS = ['dilationCm', 'contractionCount', 'membranes'];

function SummaryRow({ label, measuredAt, value }) {
  return (
    <Row accessible isSpaced isWrapping style={styles.row}>
      <Column>
        <AppText variant="label">{label}</AppText>
        {measuredAt && <AppText variant="caption">{formatInstant(measuredAt)}</AppText>}
      </Column>
      <AppText variant={value ? 'heading' : 'secondary'}>
        {value ?? t('consultations.summary.notRecorded')}
      </AppText>
    </Row>
  );
}

/** Each value has its own time, because the latest one may be weeks old. */
function FindingRow({ field, finding }) {
  return (
    <SummaryRow
      label={getFieldLabel(field)}
      measuredAt={finding?.measuredAt}
      value={finding && formatFieldValue(field, finding.value)}
    />
  );
}

export function FindingsCard({ findings }) {
  const { bloodPressure } = findings;
  const bloodPressureFinding = bloodPressure && {
    value: `${bloodPressure.bpSys}/${bloodPressure.bpDia ?? '–'}`,
    measuredAt: bloodPressure.measuredAt,
  };
  return (
    <Card title={t('consultations.summary.findings')}>
      <DividedList>
        <FindingRow field="bp" finding={bloodPressureFinding} />
        {FINDING_FIELDS.map((field) => (
          <FindingRow key={field} field={field} finding={findings[field]} />
        ))}
      </DividedList>
    </Card>
  );
}

export function LabourCard({ labour }) {
  const referredChip = labour.isReferred && (
    <Chip tone="amber" label={t('consultations.summary.referred')} />
  );
  return (
    <Card title={t('consultations.summary.labour')} trailing={referredChip}>
      <DividedList>
        <SummaryRow
          label={t('consultations.summary.admitted')}
          value={formatInstant(labour.admittedAt)}
        />
        {LABOUR_FIELDS.map((field) => (
          <FindingRow key={field} field={field} finding={labour[field]} />
        ))}
        {labour.deliveredAt && (
          <SummaryRow
            label={getFieldLabel('deliveredAt')}
            value={formatInstant(labour.deliveredAt)}
          />
        )}
      </DividedList>
    </Card>
  );
}

const styles = StyleSheet.create({
  row: { paddingVertical: SPACING.sm },
});

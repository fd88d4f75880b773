import { CheckboxField } from '../../../components/form/CheckboxField';
import { getRiskFactor } from '../../../domain/riskCatalogue';
import { t } from '../../../i18n';
import { MeasurementField } from './MeasurementField';
import { useReadingField } from './ReadingProvider';

function getFhrThreshold(operator) {
  const { rule } = getRiskFactor('abnormal_fetal_heart_rate');
  return rule.find((condition) => condition.operator === operator).value;
}

export function FhrField({ autoFocus }) {
  const range = { min: getFhrThreshold('<'), max: getFhrThreshold('>') };
  const reference = t('sessions.hints.normalRange', range);
  return <MeasurementField field="fhrBpm" reference={reference} autoFocus={autoFocus} />;
}

export function SecondFhrField() {
  return <MeasurementField field="secondFetusFhrBpm" reference={t('sessions.hints.twinsOnly')} />;
}

export function FhrNotHeardField() {
  const { name, label, tone } = useReadingField('isFhrNotHeard');
  return <CheckboxField name={name} label={label} tone={tone} uncheckedValue={null} />;
}

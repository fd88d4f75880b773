import { CheckboxField } from '../../../components/form/CheckboxField';
import { listThresholdValues } from '../../../domain/thresholds';
import { t } from '../../../i18n';
import { MeasurementField } from './MeasurementField';
import { useReadingField } from './ReadingProvider';

export function FhrField({ autoFocus }) {
  const [min, max] = listThresholdValues('fhrBpm');
  const reference = t('sessions.hints.normalRange', { min, max });
  return <MeasurementField field="fhrBpm" reference={reference} autoFocus={autoFocus} />;
}

export function SecondFhrField(fieldProps) {
  return (
    <MeasurementField
      field="secondFetusFhrBpm"
      reference={t('sessions.hints.twinsOnly')}
      {...fieldProps}
    />
  );
}

export function FhrNotHeardField() {
  const { name, label, tone } = useReadingField('isFhrNotHeard');
  return <CheckboxField name={name} label={label} tone={tone} uncheckedValue={null} />;
}

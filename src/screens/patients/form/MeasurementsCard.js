import { zPatientContent } from '../../../api/generated/schemas';
import { Card } from '../../../components/Card';
import { NumberField } from '../../../components/form/NumberField';
import { OptionField } from '../../../components/form/OptionField';
import { t } from '../../../i18n';
import { getFieldProps } from './fieldProps';
import { FactorBanner, useIsFactorMet } from './FormNotices';

const BLOOD_TYPES = zPatientContent.shape.bloodType.unwrap().unwrap().options;
const BLOOD_TYPE_OPTIONS = BLOOD_TYPES.map((value) => ({ value, label: value }));
const HEIGHT_FACTOR = { code: 'short_stature', fields: ['heightCm'] };

export function MeasurementsCard() {
  const isShort = useIsFactorMet(HEIGHT_FACTOR);
  return (
    <Card title={t('patients.form.measurements')}>
      <NumberField {...getFieldProps('heightCm')} tone={isShort ? 'amber' : undefined} />
      <FactorBanner {...HEIGHT_FACTOR} />
      <NumberField {...getFieldProps('prePregnancyWeightKg')} />
      <OptionField
        {...getFieldProps('bloodType')}
        options={BLOOD_TYPE_OPTIONS}
        columnCount={BLOOD_TYPES.length}
      />
    </Card>
  );
}

import { Card } from '../../components/Card';
import { CheckboxField } from '../../components/form/CheckboxField';
import { FieldRow } from '../../components/form/Field';
import { TextField } from '../../components/form/TextField';
import { getFundalHeightBand, isMultiplePregnancy } from '../../domain/referenceBands';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { formatNumber, formatShortDate } from '../../i18n/format';
import { ChoiceField } from './form/ChoiceField';
import { DangerSignsCard } from './form/DangerSignsCard';
import { FhrField, FhrNotHeardField, SecondFhrField } from './form/FhrFields';
import { FindingBanners } from './form/FindingBanners';
import { MeasurementField } from './form/MeasurementField';
import { useReadingField } from './form/ReadingProvider';
import { BloodPressureFields, PulseAndTemperatureFields } from './form/VitalFields';
import { ScreeningCard } from './ScreeningCard';

const WEIGHT_CHANGE_KEYS = { '-1': 'weightLoss', 0: 'weightUnchanged', 1: 'weightGain' };

function formatWeightChange(weightKg, previous) {
  const changeKg = weightKg - previous.value;
  return t(`sessions.hints.${WEIGHT_CHANGE_KEYS[Math.sign(changeKg)]}`, {
    change: formatNumber(Math.abs(changeKg)),
    date: formatShortDate(previous.measuredAt),
  });
}

function WeightField() {
  const { value, schema, previous } = useReadingField('weightKg');
  const hasChange = previous && schema.safeParse(value).success;
  const hint = hasChange ? formatWeightChange(value, previous) : null;
  return <MeasurementField field="weightKg" hint={hint} />;
}

function FundalHeightField({ episode, gaDays }) {
  const isMultiple = useReadingField('secondFetusFhrBpm').value || isMultiplePregnancy(episode);
  const band = isMultiple ? null : getFundalHeightBand(gaDays);
  const range = band && { min: formatNumber(band.low), max: formatNumber(band.high) };
  const reference = range && t('sessions.hints.referenceRange', range);
  return <MeasurementField field="fundalCm" reference={reference} />;
}

export function AncFields({ episode, gaDays }) {
  return (
    <>
      <Card title={t('sessions.sections.mother')}>
        <BloodPressureFields />
        <FieldRow>
          <WeightField />
          <MeasurementField field="muacCm" />
        </FieldRow>
        <FindingBanners fields={['muacCm']} />
        <PulseAndTemperatureFields />
        <ChoiceField field="oedema" />
      </Card>
      <Card title={t('sessions.sections.fetus')}>
        <FieldRow>
          <FundalHeightField episode={episode} gaDays={gaDays} />
          <FhrField />
        </FieldRow>
        <FhrNotHeardField />
        <FindingBanners fields={['fhrBpm', 'isFhrNotHeard']} />
        <ChoiceField field="presentation" />
        <SecondFhrField />
        <FindingBanners fields={['secondFetusFhrBpm']} />
      </Card>
      <Card title={t('sessions.sections.tests')}>
        <MeasurementField field="hbGdl" />
        <FindingBanners fields={['hbGdl']} />
        <ChoiceField field="proteinuria" />
        <FindingBanners fields={['proteinuria']} />
      </Card>
      <ScreeningCard />
      <DangerSignsCard />
      <Card title={t('sessions.sections.care')}>
        <MeasurementField field="ironTabletCount" />
        <ChoiceField field="ttStatus" />
        <CheckboxField
          name="fields.isSeenByDoctor"
          label={getFieldLabel('isSeenByDoctor')}
          uncheckedValue={null}
        />
        <TextField name="fields.complaints" label={getFieldLabel('complaints')} multiline />
        <TextField name="notes" label={getFieldLabel('notes')} multiline />
      </Card>
    </>
  );
}

import { Card } from '../../../components/Card';
import { CheckboxField, ChecklistField } from '../../../components/form/CheckboxField';
import { DateField } from '../../../components/form/DateField';
import { Column } from '../../../components/Layout';
import { RISK_FACTORS } from '../../../domain/riskCatalogue';
import { t } from '../../../i18n';
import { getRiskLabel } from '../../../i18n/clinicalText';
import { getFieldProps } from './fieldProps';
import { FactorBanner } from './FormNotices';
import { useFormValues } from './useFormValues';

function listManualCodes(...groups) {
  const factors = RISK_FACTORS.filter(({ auto, group }) => !auto && groups.includes(group));
  return factors.map(({ code }) => code);
}

const FIRST_PREGNANCY_CODE = 'delayed_first_pregnancy';
const OBSTETRIC_CODES = listManualCodes('high_risk_history', 'obstetric_history');
const MEDICAL_CODES = ['chronic_hypertension', ...listManualCodes('medical_conditions')];

function RiskChecklist({ codes, hint }) {
  const options = codes.map((code) => ({ value: code, label: getRiskLabel(code) }));
  return <ChecklistField name="riskCodes" options={options} hint={hint} />;
}

/** Shows the questions that fit her gravida. A question that has an answer is never hidden. */
export function ObstetricHistoryCard({ today }) {
  const { gravida, lastBirthDate, hasPreviousCaesarean, riskCodes } = useFormValues([
    'gravida',
    'lastBirthDate',
    'hasPreviousCaesarean',
    'riskCodes',
  ]);
  const hasEarlierPregnancy =
    gravida !== 1 ||
    lastBirthDate !== null ||
    hasPreviousCaesarean ||
    riskCodes.some((code) => OBSTETRIC_CODES.includes(code));
  const codes = [
    ...(hasEarlierPregnancy ? OBSTETRIC_CODES : []),
    ...(gravida === 1 || riskCodes.includes(FIRST_PREGNANCY_CODE) ? [FIRST_PREGNANCY_CODE] : []),
  ];
  return (
    <Card title={t('patients.form.obstetricHistory')}>
      {hasEarlierPregnancy && <DateField {...getFieldProps('lastBirthDate')} maximumDate={today} />}
      <FactorBanner
        code="short_birth_interval"
        fields={['lastBirthDate', 'lmp', 'eddOverride', 'registeredOn']}
      />
      <Column>
        {hasEarlierPregnancy && <CheckboxField {...getFieldProps('hasPreviousCaesarean')} />}
        <RiskChecklist codes={codes} />
      </Column>
    </Card>
  );
}

export function MedicalHistoryCard({ isPrefilled }) {
  const { riskCodes } = useFormValues(['riskCodes']);
  const carriesSensitiveFactor =
    isPrefilled &&
    RISK_FACTORS.some(({ code, isSensitive }) => isSensitive && riskCodes.includes(code));
  return (
    <Card title={t('patients.form.medicalHistory')}>
      <RiskChecklist
        codes={MEDICAL_CODES}
        hint={carriesSensitiveFactor && t('patients.form.sensitiveCarried')}
      />
    </Card>
  );
}

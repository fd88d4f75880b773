import { Banner } from '../../../components/Banner';
import { Card } from '../../../components/Card';
import { DateField } from '../../../components/form/DateField';
import { FieldRow } from '../../../components/form/Field';
import { NumberField } from '../../../components/form/NumberField';
import { StatGrid } from '../../../components/StatGrid';
import { addDays } from '../../../domain/calendarDates';
import { EDD_GA_DAYS, getEdd, getGaDays } from '../../../domain/gestation';
import { OUTCOME_PROMPT_GA_DAYS } from '../../../domain/pregnancyStatus';
import { findPregnancyWarnings } from '../../../domain/validation/pregnancyRules';
import { t } from '../../../i18n';
import { getFieldLabel } from '../../../i18n/clinicalText';
import { formatDate, formatGestationalAge } from '../../../i18n/format';
import { getEddLabel } from '../patientText';
import { getFieldProps } from './fieldProps';
import { FactorBanner, WarningBanners } from './FormNotices';
import { useFormValues } from './useFormValues';

function DatingSummary({ referenceDate }) {
  const dating = useFormValues(['lmp', 'eddOverride']);
  const gaDays = getGaDays(dating, referenceDate);
  if (gaDays === null) return <Banner tone="neutral" message={t('patients.form.undated')} />;
  const stats = [
    { label: getFieldLabel('gaDays'), value: gaDays < 0 ? null : formatGestationalAge(gaDays) },
    { label: getEddLabel(dating), value: formatDate(getEdd(dating)) },
  ];
  return (
    <>
      <StatGrid stats={stats} />
      {gaDays >= OUTCOME_PROMPT_GA_DAYS && (
        <Banner tone="amber" icon="help-outline" message={t('patients.form.implausibleAge')} />
      )}
    </>
  );
}

export function PregnancyCard({ today, referenceDate }) {
  const counts = useFormValues(['gravida', 'para', 'abortus']);
  const { lmp } = useFormValues(['lmp']);
  return (
    <Card title={t('patients.form.pregnancy')}>
      <FieldRow>
        <NumberField {...getFieldProps('gravida')} isInteger />
        <NumberField {...getFieldProps('para')} isInteger />
        <NumberField {...getFieldProps('abortus')} isInteger />
      </FieldRow>
      <WarningBanners warnings={findPregnancyWarnings(counts)} />
      <FactorBanner code="grand_multiparity" fields={['para']} />
      <DateField {...getFieldProps('lmp')} maximumDate={today} />
      <DateField
        {...getFieldProps('eddOverride')}
        hint={t('patients.form.eddOverrideHint')}
        initialDate={getEdd({ lmp })}
        maximumDate={addDays(today, EDD_GA_DAYS)}
      />
      <DatingSummary referenceDate={referenceDate} />
      <DateField {...getFieldProps('registeredOn')} isRequired maximumDate={today} />
    </Card>
  );
}

import { useContext, useEffect, useMemo, useRef } from 'react';

import { Card } from '../../../components/Card';
import { DateField } from '../../../components/form/DateField';
import { FormContext } from '../../../components/form/Field';
import { TextField } from '../../../components/form/TextField';
import { addDays, countCompletedYears } from '../../../domain/calendarDates';
import { getBirthDateFromNik } from '../../../domain/nik';
import { findPatientWarnings } from '../../../domain/validation/patientRules';
import { t } from '../../../i18n';
import { formatFieldValue } from '../../../i18n/clinicalText';
import { getFieldProps } from './fieldProps';
import { FactorBanner, WarningBanners } from './FormNotices';
import { KnownNikBanner } from './KnownNikBanner';
import { useFormValues } from './useFormValues';
import { findNikOwner } from './usePatientForm';

/** The birth date picker opens about 25 years back. */
const TYPICAL_AGE_DAYS = 25 * 365;

/** Fills in the birth date from `nik`, unless the midwife or the stored record has set one. */
function useBirthDatePrefill(nik, today) {
  const { getValues, setValue } = useContext(FormContext);
  const prefilledDateRef = useRef(null);
  useEffect(() => {
    const birthDate = getBirthDateFromNik(nik, today);
    const dob = getValues('dob');
    if (!birthDate || (dob && dob !== prefilledDateRef.current)) return;
    prefilledDateRef.current = birthDate;
    setValue('dob', birthDate);
  }, [nik, today, getValues, setValue]);
}

function getNikHint(nik, isLocked) {
  if (isLocked) return t('patients.form.nikLocked');
  return nik ? t('patients.form.nikDigitCount', { count: nik.length }) : t('patients.form.nikHint');
}

export function IdentityCard({ mode, today, referenceDate }) {
  const { snapshot } = useContext(FormContext);
  const { nik, dob } = useFormValues(['nik', 'dob']);
  const nikOwner = useMemo(() => findNikOwner(nik, snapshot), [nik, snapshot]);
  // Without an earlier pregnancy she has no Edit patient form, so this one must correct her NIK.
  const isNikLocked = Boolean(mode.previousEpisode);
  useBirthDatePrefill(nik, today);

  return (
    <Card title={t('patients.form.identity')}>
      <TextField {...getFieldProps('name')} kind="name" />
      <TextField
        {...getFieldProps('nik')}
        kind="digits"
        readOnly={isNikLocked}
        tone={isNikLocked ? 'neutral' : undefined}
        hint={getNikHint(nik, isNikLocked)}
        errorMessages={{
          invalid: t('patients.form.nikInvalid'),
          duplicate: t('patients.form.nikDuplicate'),
        }}
      />
      {nikOwner && <KnownNikBanner patient={nikOwner} mode={mode} />}
      <DateField
        {...getFieldProps('dob')}
        isRequired
        hint={dob && formatFieldValue('ageYears', countCompletedYears(dob, today))}
        initialDate={addDays(today, -TYPICAL_AGE_DAYS)}
        maximumDate={today}
      />
      <WarningBanners warnings={findPatientWarnings({ nik, dob })} />
      <FactorBanner code="maternal_age" fields={['dob']} referenceDate={referenceDate} />
    </Card>
  );
}

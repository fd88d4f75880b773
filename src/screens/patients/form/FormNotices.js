import { useContext } from 'react';

import { Banner } from '../../../components/Banner';
import { FormContext } from '../../../components/form/Field';
import { isProfileFactorMet } from '../../../domain/validation/registrationRules';
import { t } from '../../../i18n';
import { getRiskLabel } from '../../../i18n/clinicalText';
import { formatError } from '../../../i18n/format';
import { useFormValues } from './useFormValues';

/** Non-blocking `warnings`, as `[{ code }]`. */
export function WarningBanners({ warnings }) {
  return warnings.map((warning) => (
    <Banner key={warning.code} tone="amber" icon="help-outline" message={formatError(warning)} />
  ));
}

/** Returns whether the values of `fields` are valid and meet the rule of the auto factor `code`. */
export function useIsFactorMet({ code, fields, referenceDate }) {
  const { schema } = useContext(FormContext);
  const values = useFormValues(fields);
  const isValid = fields.every((field) => schema.shape[field].safeParse(values[field]).success);
  return isValid && isProfileFactorMet(code, values, referenceDate);
}

export function FactorBanner({ code, fields, referenceDate }) {
  if (!useIsFactorMet({ code, fields, referenceDate })) return null;
  return (
    <Banner tone="amber" message={t('patients.form.riskFinding', { label: getRiskLabel(code) })} />
  );
}

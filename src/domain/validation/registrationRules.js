import { countCompletedYears } from '../calendarDates';
import { getPregnancyStartDate } from '../gestation';
import { getPregnancyEnd } from '../pregnancyStatus';
import { getRiskFactor } from '../riskCatalogue';
import { matchConditions } from '../riskFacts';
import { findPatientErrors } from './patientRules';
import { findPregnancyErrors } from './pregnancyRules';
import { collectErrors } from './ruleErrors';

function findNextPregnancyErrors(values, { previousEpisode, timeZone }) {
  if (!previousEpisode) return [];
  const end = getPregnancyEnd(previousEpisode, timeZone);
  const startDate = getPregnancyStartDate(values);
  const datingField = values.eddOverride ? 'eddOverride' : 'lmp';
  return collectErrors([
    ['patientId', 'pregnancy_ongoing', !end && !previousEpisode.pregnancy.closedOn],
    [datingField, 'before_previous_end', end && startDate && startDate < end.endedOn],
  ]);
}

/**
 * Returns the `[{ field, code }]` of the patient form's `values`. `context` is `{ now, timeZone,
 * isNikTaken }`, with the edited `episode` or the `previousEpisode` if there is one.
 */
export function findRegistrationErrors(values, context) {
  return [
    ...collectErrors([['nik', 'duplicate', context.isNikTaken]]),
    ...findPatientErrors(values, context),
    ...findPregnancyErrors({ ...context.episode?.pregnancy, ...values }, context),
    ...findNextPregnancyErrors(values, context),
  ];
}

/** Returns whether the form's `values` meet the rule of `code`, an auto factor of her profile. */
export function isProfileFactorMet(code, values, referenceDate) {
  const ageYears = values.dob ? countCompletedYears(values.dob, referenceDate) : null;
  const context = { patient: values, pregnancy: values, ageYears };
  return matchConditions(context, getRiskFactor(code).rule).length > 0;
}

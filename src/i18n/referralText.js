import { DAY_MS, toTimestamp } from '../domain/calendarDates';
import { listReadings } from '../domain/measurements';
import { getPregnancyPrompt } from '../domain/pregnancyStatus';
import { formatAlerts, formatRiskChip, formatRiskTrigger, getRiskName } from './clinicalText';
import { formatTime } from './format';
import { t } from './index';

/** "Anemia: Hb 10,2 g/dL", unmasked. */
export function formatRisk(risk) {
  const name = getRiskName(risk.code);
  if (risk.code === 'proteinuria') return formatRiskChip(risk);
  const trigger = risk.trigger?.value === true ? '' : formatRiskTrigger(risk);
  // "Usia 38 tahun" already names its factor.
  if (trigger.startsWith(name)) return trigger;
  return trigger ? `${name}: ${trigger}` : name;
}

/** Returns one line for each alert, each other non-sensitive red factor, and being past the EDD. */
export function formatReferralReason(assessment) {
  const { alerts, risks, status } = assessment;
  const eddPrompt = status === 'pregnant' && getPregnancyPrompt(assessment);
  const eddLines = eddPrompt ? [t('progress.referral.pastEdd', { count: eddPrompt.dayCount })] : [];
  const isCoveredByAlert = ({ code, trigger }) =>
    code === 'severe_preeclampsia_or_eclampsia' ||
    alerts.some(({ field }) => field === trigger?.field);
  const redRisks = risks.filter(
    (risk) => risk.severity === 'red' && !risk.isSensitive && !isCoveredByAlert(risk),
  );
  return [...formatAlerts(alerts), ...redRisks.map(formatRisk), ...eddLines].join('\n');
}

/** Returns one line for each labour observation of the last 24 hours that has `drugsGiven`. */
export function formatRecentDrugs({ sessions }, now) {
  return listReadings(sessions)
    .filter(({ values, timestamp }) => values.drugsGiven && toTimestamp(now) - timestamp < DAY_MS)
    .map(({ values, measuredAt }) => `${values.drugsGiven} (${formatTime(measuredAt)})`)
    .join('\n');
}

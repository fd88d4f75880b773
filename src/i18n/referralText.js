import { formatAlert, formatRiskTrigger, getRiskName } from './clinicalText';

/** "Anemia: Hb 10,2 g/dL", unmasked. */
export function formatRisk(risk) {
  const name = getRiskName(risk.code);
  const trigger = risk.trigger?.value === true ? '' : formatRiskTrigger(risk);
  // "Usia 38 tahun" already names its factor.
  if (trigger.startsWith(name)) return trigger;
  return trigger ? `${name}: ${trigger}` : name;
}

/** Returns one line for each alert, and for each non-sensitive red factor that no alert covers. */
export function formatReferralReason({ alerts, risks }) {
  const isCoveredByAlert = ({ code, trigger }) =>
    code === 'severe_preeclampsia_or_eclampsia' ||
    alerts.some(({ field }) => field === trigger?.field);
  const redRisks = risks.filter(
    (risk) => risk.severity === 'red' && !risk.isSensitive && !isCoveredByAlert(risk),
  );
  return [...alerts.map(formatAlert), ...redRisks.map(formatRisk)].join('\n');
}

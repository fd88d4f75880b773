import { listAlerts } from './alerts';
import { getEdd, getGaCategory } from './gestation';
import { scoreKspr } from './kspr';
import { findStageLimit } from './labourFindings';
import { findOpenReferral, getPostnatalDay } from './pregnancyStatus';
import { hasRedRisk, listActiveRisks } from './risks';
import { createRuleContext } from './ruleContext';

/**
 * Assesses `episode` at `clock`; its `referrals`, `ctgConclusions` and `visits` are optional.
 * A risk is `{ code, source, severity, isSensitive, trigger, triggerValue, detectedAt, createdBy }`
 * with `trigger` as `{ field, value }`, null for a manual one. `nextAlertAt` is the instant at
 * which a stage limit of labour will raise an alert; nothing else changes within a local date.
 */
export function assessEpisode(episode, clock) {
  const context = createRuleContext(episode, clock);
  const referrals = episode.referrals ?? [];
  const risks = listActiveRisks(context);
  const kspr = scoreKspr(context, risks);
  const stageLimit = findStageLimit(context);
  const endedOn = context.end?.endedOn ?? null;
  return {
    edd: getEdd(context.pregnancy),
    gaDays: context.gaDays,
    category: getGaCategory(context.gaDays),
    status: context.status,
    ageYears: context.ageYears,
    endedOn,
    isLoss: context.end?.isLoss ?? false,
    postnatalDay: getPostnatalDay(endedOn, context.today),
    risks,
    isHighRisk: hasRedRisk(risks),
    ksprScore: kspr?.score ?? null,
    ksprBand: kspr?.band ?? null,
    alerts: listAlerts(context, referrals),
    nextAlertAt: stageLimit && !stageLimit.isReached ? stageLimit.limitAt : null,
    openReferral: findOpenReferral(referrals, context),
  };
}

/** `assessEpisode` with the records and the clock in one object. */
export function assessPregnancy(input) {
  return assessEpisode(input, { now: input.now, timeZone: input.timeZone });
}

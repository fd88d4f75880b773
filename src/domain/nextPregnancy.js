import { getGaCategory } from './gestation';
import { getRiskFactor } from './riskCatalogue';
import { listActiveRisks } from './risks';
import { createRuleContext } from './ruleContext';

const LOW_BIRTH_WEIGHT_G = 2500;
const PERSISTENT_GROUPS = ['high_risk_history', 'obstetric_history', 'medical_conditions'];
const PERSISTENT_CODES = ['chronic_hypertension', 'hiv', 'hepatitis_b', 'mental_health_condition'];
const PREECLAMPSIA_CODES = ['preeclampsia', 'severe_preeclampsia_or_eclampsia'];

function isBirth(end) {
  return end !== null && end.type !== 'miscarriage';
}

/** History factor code -> whether the previous pregnancy adds it. */
const HISTORY_RULES = {
  previous_pregnancy_loss: ({ end }) =>
    end?.isLoss || end?.newborns.some(({ status }) => status === 'stillborn'),
  previous_assisted_delivery: ({ end }) => ['vacuum', 'forceps'].includes(end?.deliveryMode),
  previous_postpartum_haemorrhage: (context, risks) =>
    isBirth(context.end) && risks.some(({ code }) => code === 'postpartum_haemorrhage'),
  previous_preterm_or_low_birth_weight: ({ end, gaDays }) =>
    isBirth(end) &&
    (getGaCategory(gaDays) === 'preterm' ||
      end.newborns.some(({ weightG }) => weightG != null && weightG < LOW_BIRTH_WEIGHT_G)),
  // Pre-eclampsia resolves after the birth, so a cleared period counts too.
  previous_preeclampsia: ({ manualRisks }) =>
    manualRisks.some(({ code, isDismissed }) => PREECLAMPSIA_CODES.includes(code) && !isDismissed),
};

function isPersistent(code) {
  const { auto, group } = getRiskFactor(code);
  return !auto && (PERSISTENT_GROUPS.includes(group) || PERSISTENT_CODES.includes(code));
}

/**
 * Returns the prefill of the pregnancy after `episode`: `{ pregnancy, manualRiskCodes }`, where
 * `pregnancy` is `{ gravida, para, abortus, lastBirthDate, hasPreviousCaesarean }`.
 */
export function prefillNextPregnancy(episode, clock) {
  const context = createRuleContext(episode, clock);
  const { pregnancy, end } = context;
  const risks = listActiveRisks(context);
  const persistentCodes = risks.map(({ code }) => code).filter(isPersistent);
  const historyCodes = Object.keys(HISTORY_RULES).filter((code) =>
    HISTORY_RULES[code](context, risks),
  );
  return {
    pregnancy: {
      gravida: pregnancy.gravida + 1,
      para: pregnancy.para + (isBirth(end) ? 1 : 0),
      abortus: pregnancy.abortus + (end?.type === 'miscarriage' ? 1 : 0),
      lastBirthDate: isBirth(end) ? end.endedOn : (pregnancy.lastBirthDate ?? null),
      hasPreviousCaesarean: pregnancy.hasPreviousCaesarean || end?.deliveryMode === 'caesarean',
    },
    manualRiskCodes: [...new Set([...persistentCodes, ...historyCodes])],
  };
}

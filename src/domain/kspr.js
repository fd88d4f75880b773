// Kartu Skor Poedji Rochjati. An item is `{ code, itemCode, score }`, where `code` is a risk
// factor's or one of the card's own, and `itemCode` is the row number on the card.
import { findLatestMeasurement } from './measurements';
import { getRiskFactor } from './riskCatalogue';
import { hasRedRisk, listActiveRisks } from './risks';
import { createRuleContext } from './ruleContext';

const CARD_RULES = [
  { item: { code: 'initial_score', itemCode: 'I', score: 2 }, isMet: () => true },
  {
    item: { code: 'young_primigravida', itemCode: '1', score: 4 },
    isMet: ({ pregnancy, ageYears }) => pregnancy.gravida === 1 && ageYears <= 16,
  },
  {
    item: { code: 'older_primigravida', itemCode: '2b', score: 4 },
    isMet: ({ pregnancy, ageYears }) => pregnancy.gravida === 1 && ageYears >= 35,
  },
  {
    item: { code: 'age_35_or_more', itemCode: '6', score: 4 },
    isMet: ({ ageYears }) => ageYears >= 35,
  },
  {
    item: { code: 'height_145_or_less', itemCode: '7', score: 4 },
    isMet: ({ patient }) => patient.heightCm != null && patient.heightCm <= 145,
  },
  {
    item: { code: 'oedema_with_hypertension', itemCode: '12', score: 4 },
    isMet: ({ readings }, risks) =>
      risks.some(({ code }) => code === 'hypertension') &&
      findLatestMeasurement(readings, 'oedema')?.value === true,
  },
];

function getKsprBand(score) {
  if (score >= 12) return 'KRST';
  return score >= 6 ? 'KRT' : 'KRR';
}

/** Returns `{ score, band, items }` for the active `risks`, or null once the pregnancy has ended. */
export function scoreKspr(context, risks) {
  if (context.end) return null;
  const items = CARD_RULES.filter(({ isMet }) => isMet(context, risks)).map(({ item }) => item);
  risks.forEach(({ code }) => {
    const { kspr } = getRiskFactor(code);
    if (kspr && !items.some(({ itemCode }) => itemCode === kspr.itemCode)) {
      items.push({ code, itemCode: kspr.itemCode, score: kspr.score });
    }
  });
  const score = items.reduce((sum, item) => sum + item.score, 0);
  return { score, band: getKsprBand(score), items };
}

/**
 * Returns `{ score, band, items, advice }`, or null once the pregnancy has ended. `advice` is the
 * band, or 'red_factor' in place of the low-risk advice while a red factor is active.
 */
export function getKspr(episode, clock) {
  const context = createRuleContext(episode, clock);
  const risks = listActiveRisks(context);
  const kspr = scoreKspr(context, risks);
  if (!kspr) return null;
  return { ...kspr, advice: kspr.band === 'KRR' && hasRedRisk(risks) ? 'red_factor' : kspr.band };
}

// A band is `{ low, high }`, rounded to one decimal so that a verdict agrees with the shown limits.

/** INTERGROWTH-21st covers the completed weeks 16 to 40. */
export const FUNDAL_BAND_GA_DAYS = { first: 112, last: 286 };
const P90_Z_SCORE = 1.2815516;

/** IOM 2009: the total gain in kg at week 40, by pre-pregnancy BMI. */
const TOTAL_GAINS = [
  { bmiLimit: 18.5, low: 12.5, high: 18 },
  { bmiLimit: 25, low: 11.5, high: 16 },
  { bmiLimit: 30, low: 7, high: 11.5 },
  { bmiLimit: Infinity, low: 5, high: 9 },
];
const EARLY_GAIN = { low: 0.5, high: 2 };
const EARLY_GAIN_WEEK = 13;
const TOTAL_GAIN_WEEK = 40;

export function roundToTenth(value) {
  return Math.round(value * 10) / 10;
}

/** Returns P10 and P90 of a singleton's fundal height in cm, or null outside weeks 16 to 40. */
export function getFundalHeightBand(gaDays) {
  if (!(gaDays >= FUNDAL_BAND_GA_DAYS.first && gaDays <= FUNDAL_BAND_GA_DAYS.last)) return null;
  const week = gaDays / 7;
  const median = 5.133374 + 0.1058353119 * week ** 2 - 0.0231295 * week ** 2 * Math.log(week);
  const margin = P90_Z_SCORE * (0.9922667 + 0.0258087 * week);
  return { low: roundToTenth(median - margin), high: roundToTenth(median + margin) };
}

function interpolateGain(week, earlyGainKg, totalGainKg) {
  if (week <= EARLY_GAIN_WEEK) return (earlyGainKg * week) / EARLY_GAIN_WEEK;
  const fraction = Math.min(1, (week - EARLY_GAIN_WEEK) / (TOTAL_GAIN_WEEK - EARLY_GAIN_WEEK));
  return earlyGainKg + (totalGainKg - earlyGainKg) * fraction;
}

/** Returns the expected gain in kg with a singleton, or null without `bmi` or `gaDays`. */
export function getWeightGainBand(bmi, gaDays) {
  if (bmi == null || gaDays == null || gaDays < 0) return null;
  const total = TOTAL_GAINS.find(({ bmiLimit }) => bmi < bmiLimit);
  return {
    low: roundToTenth(interpolateGain(gaDays / 7, EARLY_GAIN.low, total.low)),
    high: roundToTenth(interpolateGain(gaDays / 7, EARLY_GAIN.high, total.high)),
  };
}

/** Returns whether a factor, a second FHR or the newborns show twins, to whom no band applies. */
export function isMultiplePregnancy({ pregnancy, sessions, manualRisks }) {
  const validFields = sessions.filter(({ voided }) => !voided).map(({ fields }) => fields);
  const observations = validFields.flatMap((fields) => fields.observations ?? []);
  return (
    manualRisks.some(
      ({ code, active, isDismissed }) => code === 'multiple_pregnancy' && active && !isDismissed,
    ) ||
    [...validFields, ...observations].some(({ secondFetusFhrBpm }) => secondFetusFhrBpm != null) ||
    [...validFields, pregnancy.outcome].some((birth) => birth?.newborns?.length > 1)
  );
}

/** Returns 'below', 'within' or 'above', or null without a `band`. */
export function compareWithBand(value, band) {
  if (!band) return null;
  if (value < band.low) return 'below';
  return value > band.high ? 'above' : 'within';
}

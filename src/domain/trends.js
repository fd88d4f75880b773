// A trend is one chart's data: `{ code, fields, axis, entries, latest, band, notes }`.
// - `axis` is 'gestation', 'postnatal' or, for an undated pregnancy, 'date'.
// - An entry is one session: `{ sessionId, date, day, values, verdict, severity }`, where `day` is
//   its position on the axis and a value is `{ field, value, verdict, severity }`.
// - `verdict` is null where no reference applies, and `severity` is null for a normal value.
// - `band` is `[{ day, low, high }]` or null. `notes` are codes that qualify the reference.
import { countDays, toCalendarDate } from './calendarDates';
import { getPregnancyStartDate, SEROTINUS_GA_DAYS } from './gestation';
import { findLatestAuscultation, getBaselineWeightKg, getBmi } from './measurements';
import { isAfterBirth } from './partograph';
import {
  compareWithBand,
  FUNDAL_BAND_GA_DAYS,
  getFundalHeightBand,
  getWeightGainBand,
  roundToTenth,
} from './referenceBands';
import { compareWithThresholds } from './thresholds';

const FIELDS_BY_CODE = { bp: ['bpSys', 'bpDia'], fhrBpm: ['fhrBpm', 'secondFetusFhrBpm'] };

/** Returns the last reading of each session for which `hasValue(values)` holds, oldest first. */
function listSessionReadings(readings, hasValue) {
  const matches = readings.filter(({ values }) => hasValue(values));
  const lastReadings = new Map(matches.map((reading) => [reading.session.id, reading]));
  return matches.filter((reading) => lastReadings.get(reading.session.id) === reading);
}

/** `assessValue(value, field, day)` returns the verdict, and may replace the value and field. */
function listEntries({ readings, startDate, timeZone }, fields, assessValue) {
  const listFields = (values) => fields.filter((field) => values[field] != null);
  return listSessionReadings(readings, (values) => listFields(values).length > 0).map((reading) => {
    const date = toCalendarDate(reading.measuredAt, timeZone);
    const day = countDays(startDate, date);
    const values = listFields(reading.values).map((field) => {
      const value = reading.values[field];
      return { field, value, ...assessValue(value, field, day) };
    });
    const { verdict, severity } = values.find((value) => value.severity) ?? values[0];
    return { sessionId: reading.session.id, date, day, values, verdict, severity };
  });
}

function createTrend(code, { axis }, { entries, fields = [code], band = null, notes = [] }) {
  const latest = entries[entries.length - 1] ?? null;
  return { code, fields, axis, entries, latest, band, notes: notes.filter(Boolean) };
}

function computeThresholdTrend(code, source) {
  const fields = FIELDS_BY_CODE[code] ?? [code];
  const entries = listEntries(source, fields, (value, field) =>
    compareWithThresholds(field, value),
  );
  return createTrend(code, source, { entries, fields });
}

/** An FHR that was not heard has no point, but it replaces the verdict of the last heard one. */
function computeFhrTrend(source) {
  const trend = computeThresholdTrend('fhrBpm', source);
  const auscultation = findLatestAuscultation(source.readings);
  if (auscultation?.field !== 'isFhrNotHeard') return trend;
  const date = toCalendarDate(auscultation.measuredAt, source.timeZone);
  const severity = source.alerts.some(({ code }) => code === 'fhr_not_heard') ? 'red' : null;
  return { ...trend, latest: { date, values: [], verdict: 'not_heard', severity } };
}

function assessAgainstBand(value, band) {
  const verdict = compareWithBand(value, band);
  return { verdict, severity: verdict && verdict !== 'within' ? 'amber' : null };
}

/** Samples `getBand` at each week from `firstDay`, and at `lastDay`. */
function sampleBand(getBand, firstDay, lastDay) {
  return Array.from({ length: Math.ceil((lastDay - firstDay) / 7) + 1 }, (_, weekIndex) => {
    const day = Math.min(firstDay + 7 * weekIndex, lastDay);
    return { day, ...getBand(day) };
  });
}

function computeFundalTrend(source) {
  const hasBand = source.axis === 'gestation' && !source.isMultiple;
  const entries = listEntries(source, ['fundalCm'], (value, field, day) =>
    assessAgainstBand(value, hasBand ? getFundalHeightBand(day) : null),
  );
  const { first, last } = FUNDAL_BAND_GA_DAYS;
  const isOutsideWeeks = hasBand && entries[entries.length - 1]?.verdict === null;
  return createTrend('fundalCm', source, {
    entries,
    band: hasBand ? sampleBand(getFundalHeightBand, first, last) : null,
    notes: [source.isMultiple && 'multiple', isOutsideWeeks && 'outside_weeks'],
  });
}

/** Returns the gain, or the weight itself when there is nothing to count the gain from. */
function computeWeightTrend(source) {
  const { patient, pregnancy, axis, isMultiple } = source;
  const weights = listEntries(source, ['weightKg'], (value) => assessAgainstBand(value, null));
  const baselineKg = getBaselineWeightKg(source);
  if (baselineKg == null) {
    return createTrend('weightKg', source, { entries: weights, notes: ['no_baseline'] });
  }

  const isFirstWeightBaseline = pregnancy.prePregnancyWeightKg == null;
  const bmi = getBmi(baselineKg, patient.heightCm);
  const hasBand = axis === 'gestation' && !isMultiple && bmi !== null;
  const getBand = (day) => getWeightGainBand(bmi, day);
  const entries = listEntries(source, ['weightKg'], (weightKg, field, day) => {
    const value = roundToTenth(weightKg - baselineKg);
    // The baseline's own gain is 0 by definition, which says nothing about her.
    const isComparable = hasBand && !(isFirstWeightBaseline && day === weights[0].day);
    return {
      field: 'weightGainKg',
      value,
      ...assessAgainstBand(value, isComparable ? getBand(day) : null),
    };
  });
  const band = hasBand ? sampleBand(getBand, 0, SEROTINUS_GA_DAYS) : null;
  const notes = [
    isFirstWeightBaseline && 'first_trimester_baseline',
    isMultiple ? 'multiple' : bmi === null && 'no_height',
  ];
  return { ...createTrend('weightGainKg', source, { entries, band, notes }), baselineKg, bmi };
}

function isPostnatalReading({ session, measuredAt }) {
  return session.type === 'PNC' || isAfterBirth(session, measuredAt);
}

/** Returns the six trends of the pregnancy, from a rule context and the assessment's `alerts`. */
export function listPregnancyTrends(context, { alerts, isMultiple }) {
  const startDate = getPregnancyStartDate(context.pregnancy);
  const source = {
    ...context,
    alerts,
    isMultiple,
    axis: startDate ? 'gestation' : 'date',
    startDate: startDate ?? context.pregnancy.registeredOn,
    readings: context.readings.filter((reading) => !isPostnatalReading(reading)),
  };
  return [
    computeThresholdTrend('bp', source),
    computeFundalTrend(source),
    computeWeightTrend(source),
    computeFhrTrend(source),
    computeThresholdTrend('hbGdl', source),
    computeThresholdTrend('muacCm', source),
  ];
}

/** Returns BP and temperature since the pregnancy's end, and Hb if it was measured. */
export function listPostnatalTrends({ readings, end, timeZone }) {
  const source = {
    timeZone,
    axis: 'postnatal',
    startDate: end.endedOn,
    readings: readings.filter(isPostnatalReading),
  };
  return ['bp', 'temperatureC', 'hbGdl']
    .map((code) => computeThresholdTrend(code, source))
    .filter(({ code, latest }) => code !== 'hbGdl' || latest);
}

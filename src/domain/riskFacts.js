// The facts that the catalogue's rules name. A fact is a measurement, or null when unknown.
// A fact of the patient or pregnancy record has no `measuredAt`.
import { countCompletedMonths } from './calendarDates';
import { getPregnancyStartDate } from './gestation';
import { findLatestMeasurement } from './measurements';

const PROTEINURIA_GRADES = { negative: 0, trace: 0, '+1': 1, '+2': 2, '+3': 3, '+4': 4 };

export const OPERATORS = {
  '<': (value, threshold) => value < threshold,
  '>': (value, threshold) => value > threshold,
  '>=': (value, threshold) => value >= threshold,
  '==': (value, threshold) => value === threshold,
};

/** Returns a measurement that no reading holds, or null if `value` is unknown. */
export function createFact(field, value, measuredAt = null) {
  return value == null ? null : { field, value, measuredAt, reading: null };
}

function readBirthInterval({ pregnancy }) {
  if (!pregnancy.lastBirthDate) return null;
  const startDate = getPregnancyStartDate(pregnancy) ?? pregnancy.registeredOn;
  const monthCount = countCompletedMonths(pregnancy.lastBirthDate, startDate);
  return createFact('birthIntervalMonths', monthCount);
}

function createMaternalReader(field) {
  return ({ readings }) => findLatestMeasurement(readings, field);
}

function createFetalReader(field) {
  return ({ readings, end }) => (end ? null : findLatestMeasurement(readings, field));
}

const FACT_READERS = {
  ageYears: ({ ageYears }) => createFact('ageYears', ageYears),
  heightCm: ({ patient }) => createFact('heightCm', patient.heightCm),
  para: ({ pregnancy }) => createFact('para', pregnancy.para),
  hasPreviousCaesarean: ({ pregnancy }) =>
    createFact('hasPreviousCaesarean', pregnancy.hasPreviousCaesarean ?? false),
  birthIntervalMonths: readBirthInterval,
  gaDays: ({ gaDays, end }) => (end ? null : createFact('gaDays', gaDays)),
  bpSys: createMaternalReader('bpSys'),
  bpDia: createMaternalReader('bpDia'),
  pulseBpm: createMaternalReader('pulseBpm'),
  hbGdl: createMaternalReader('hbGdl'),
  muacCm: createMaternalReader('muacCm'),
  proteinuriaGrade: createMaternalReader('proteinuria'),
  fhrBpm: createFetalReader('fhrBpm'),
  secondFetusFhrBpm: createFetalReader('secondFetusFhrBpm'),
  bloodLossMl: ({ readings, end }) =>
    findLatestMeasurement(readings, 'bloodLossMl') ??
    createFact('bloodLossMl', end?.bloodLossMl, end?.endedAt),
  pncTemperatureC: ({ pncReadings }) => findLatestMeasurement(pncReadings, 'temperatureC'),
};

/** Returns the measurement behind `fact`, or null if it is unknown. */
export function readFact(context, fact) {
  return FACT_READERS[fact](context);
}

/** Returns the measurements that meet one of `conditions` (`{ fact, operator, value }`). */
export function matchConditions(context, conditions) {
  const matches = [];
  // An indexed loop, because this runs about 20 times for every patient of a list.
  for (let index = 0; index < conditions.length; index += 1) {
    const { fact, operator, value: threshold } = conditions[index];
    const measurement = readFact(context, fact);
    if (!measurement) continue;
    const value =
      fact === 'proteinuriaGrade' ? PROTEINURIA_GRADES[measurement.value] : measurement.value;
    if (OPERATORS[operator](value, threshold)) matches.push(measurement);
  }
  return matches;
}

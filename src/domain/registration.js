// One form edits a patient, her pregnancy and her history. Its values are flat, with `riskCodes`
// for the manual factors.
import { normalizeSearchText } from './patientSearch';
import { pickFields } from './pickFields';
import { prefillNextPregnancy } from './nextPregnancy';
import { getPregnancyStatus } from './pregnancyStatus';

export const PATIENT_FIELDS = [
  'name',
  'nik',
  'dob',
  'phone',
  'address',
  'husbandName',
  'heightCm',
  'bloodType',
];
export const PREGNANCY_FIELDS = [
  'registeredOn',
  'gravida',
  'para',
  'abortus',
  'lmp',
  'eddOverride',
  'lastBirthDate',
  'prePregnancyWeightKg',
  'hasPreviousCaesarean',
];
const IDENTITY_FIELDS = ['name', 'nik', 'dob'];

function buildValues(patient, pregnancy, riskCodes) {
  return {
    ...pickFields(patient, PATIENT_FIELDS),
    ...pickFields(pregnancy, PREGNANCY_FIELDS),
    riskCodes,
  };
}

export function listActiveRiskCodes(manualRisks) {
  return manualRisks.filter(({ active }) => active).map(({ code }) => code);
}

export function buildFirstPregnancyValues(patient, { today }) {
  return buildValues(patient, { registeredOn: today, hasPreviousCaesarean: false }, []);
}

export function buildEpisodeValues({ patient, pregnancy, manualRisks }) {
  return buildValues(patient, pregnancy, listActiveRiskCodes(manualRisks));
}

export function buildNextPregnancyValues(previousEpisode, clock) {
  const { pregnancy, manualRiskCodes } = prefillNextPregnancy(previousEpisode, clock);
  const registeredPregnancy = { ...pregnancy, registeredOn: clock.today };
  return buildValues(previousEpisode.patient, registeredPregnancy, manualRiskCodes);
}

/** Returns whether a typed `name` or `dob` contradicts the stored `patient`. Empty ones do not. */
export function isIdentityDifferent(patient, { name, dob }) {
  const isNameDifferent = name && normalizeSearchText(name) !== normalizeSearchText(patient.name);
  return Boolean(isNameDifferent || (dob && dob !== patient.dob));
}

/** Applies `typedValues` over `prefilledValues`. The stored identity and history are kept. */
export function mergeTypedValues(prefilledValues, typedValues) {
  const typedEntries = Object.entries(typedValues).filter(
    ([field, value]) => value != null && !IDENTITY_FIELDS.includes(field),
  );
  return {
    ...prefilledValues,
    ...Object.fromEntries(typedEntries),
    hasPreviousCaesarean: prefilledValues.hasPreviousCaesarean || typedValues.hasPreviousCaesarean,
    riskCodes: [...new Set([...prefilledValues.riskCodes, ...typedValues.riskCodes])],
  };
}

/** Returns whether another pregnancy can follow the patient's current `episode`. */
export function canStartNextPregnancy(episode) {
  const hasEnded = ['postnatal', 'closed'].includes(getPregnancyStatus(episode));
  return (
    hasEnded && !episode.patient.archived && episode.pregnancy.closureReason !== 'maternal_death'
  );
}

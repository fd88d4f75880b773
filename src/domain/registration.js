// One form edits a patient, her pregnancy and her history. Its values are flat, with `riskCodes`
// for the manual factors. Its snapshot is `{ patientId, pregnancyId, patient, pregnancy,
// riskCodes }`: the stored state when it opened, without the records that it creates.
import { buildRiskActivation, buildRiskDeactivation } from './manualRiskChanges';
import { prefillNextPregnancy } from './nextPregnancy';
import { getPregnancyStatus } from './pregnancyStatus';
import { listVisitsToCancel } from './visits';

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

export function pickFields(source, fields) {
  return Object.fromEntries(fields.map((field) => [field, source[field] ?? null]));
}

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

/** A patient has one open pregnancy, so the next one closes a postnatal `episode`. */
function planClosure(episode, today) {
  if (!episode || episode.pregnancy.closedOn) return [];
  const visits = listVisitsToCancel(episode.visits, 'closure');
  return [
    ...visits.map((record) => ({ record, content: { status: 'cancelled' } })),
    { record: episode.pregnancy, content: { closedOn: today, closureReason: 'completed' } },
  ];
}

/** Only the checkboxes that she changed are written, so a colleague's later change is kept. */
function planRiskChanges(riskCodes, snapshot, { manualRisks = [], now, createId }) {
  const knownCodes = [...snapshot.riskCodes, ...listActiveRiskCodes(manualRisks)];
  const checkedCodes = riskCodes.filter((code) => !knownCodes.includes(code));
  const uncheckedCodes = snapshot.riskCodes.filter((code) => !riskCodes.includes(code));
  const { pregnancyId } = snapshot;
  return [
    ...checkedCodes.map((code) => buildRiskActivation(code, { pregnancyId, now, createId })),
    ...manualRisks
      .filter(({ code, active }) => active && uncheckedCodes.includes(code))
      .map(buildRiskDeactivation),
  ];
}

/**
 * Returns the argument of `saveChanges` for the form's `values`. `context` is `{ now, today,
 * createId }`, with the pregnancy's current `manualRisks` and the `previousEpisode` if they exist.
 */
export function planRegistration(values, snapshot, context) {
  const { patientId, pregnancyId, patient, pregnancy } = snapshot;
  const patientContent = pickFields(values, PATIENT_FIELDS);
  const pregnancyContent = { patientId, ...pickFields(values, PREGNANCY_FIELDS) };
  return [
    { recordType: 'patient', id: patientId, record: patient, content: patientContent },
    ...planClosure(context.previousEpisode, context.today),
    { recordType: 'pregnancy', id: pregnancyId, record: pregnancy, content: pregnancyContent },
    ...planRiskChanges(values.riskCodes, snapshot, context),
  ];
}

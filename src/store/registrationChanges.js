// The patient form's snapshot is `{ patientId, pregnancyId, patient, pregnancy, riskCodes }`: the
// stored state when it opened, without the records that it creates.
import { pickFields } from '../domain/pickFields';
import { buildRiskActivation, buildRiskDeactivation } from '../domain/manualRiskChanges';
import { listActiveRiskCodes, PATIENT_FIELDS, PREGNANCY_FIELDS } from '../domain/registration';
import { buildClosure } from './sessionChanges';

/** A patient has one open pregnancy, so the next one closes a postnatal `episode`. */
function planClosure(episode, today) {
  if (!episode || episode.pregnancy.closedOn) return [];
  const closure = { closedOn: today, closureReason: 'completed' };
  return buildClosure(episode, { pregnancy: episode.pregnancy, closure });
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

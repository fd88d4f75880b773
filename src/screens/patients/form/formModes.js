// What differs between adding a patient, editing her and registering her next pregnancy.
import {
  buildEpisodeValues,
  buildFirstPregnancyValues,
  buildNextPregnancyValues,
  listActiveRiskCodes,
} from '../../../domain/registration';
import { getPlatform } from '../../../services/platform';
import { readClock } from '../../../store/clockStore';

const createId = () => getPlatform().crypto.createId();

export function createAddMode() {
  return {
    name: 'add',
    draftKey: 'patient:new',
    defaultValues: buildFirstPregnancyValues({}, readClock()),
    createSnapshot: () => ({ patientId: createId(), pregnancyId: createId(), riskCodes: [] }),
    closeForm: (navigation, pregnancyId) => navigation.replace('PatientDetail', { pregnancyId }),
  };
}

export function createEditMode(episode) {
  const { patient, pregnancy, manualRisks } = episode;
  return {
    name: 'edit',
    episode,
    draftKey: `patient:edit:${pregnancy.id}`,
    defaultValues: buildEpisodeValues(episode),
    syncErrors: [...patient.syncErrors, ...pregnancy.syncErrors],
    createSnapshot: () => ({
      patientId: patient.id,
      pregnancyId: pregnancy.id,
      patient,
      pregnancy,
      riskCodes: listActiveRiskCodes(manualRisks),
    }),
    closeForm: (navigation) => navigation.goBack(),
  };
}

/** `previousEpisode` is absent if her only pregnancy was rejected by the server and discarded. */
export function createNextPregnancyMode(patient, previousEpisode) {
  return {
    name: 'nextPregnancy',
    previousEpisode,
    draftKey: `patient:next:${previousEpisode?.pregnancy.id ?? patient.id}`,
    defaultValues: previousEpisode
      ? buildNextPregnancyValues(previousEpisode, readClock())
      : buildFirstPregnancyValues(patient, readClock()),
    syncErrors: patient.syncErrors,
    createSnapshot: () => ({
      patientId: patient.id,
      pregnancyId: createId(),
      patient,
      riskCodes: [],
    }),
    closeForm: (navigation, pregnancyId) => navigation.popTo('PatientDetail', { pregnancyId }),
  };
}

import { pickFields } from '../../../domain/pickFields';
import { useNavigation } from '@react-navigation/native';
import { z } from 'zod';

import { zPatientContent, zPregnancyContent } from '../../../api/generated/schemas';
import { PATIENT_FIELDS, PREGNANCY_FIELDS } from '../../../domain/registration';
import { findRegistrationErrors } from '../../../domain/validation/registrationRules';
import { zPhoneNumber } from '../../../hooks/formValidation';
import { useRecordForm } from '../../../hooks/useRecordForm';
import { t } from '../../../i18n';
import { getPlatform } from '../../../services/platform';
import { readClock } from '../../../store/clockStore';
import { showSnackbar } from '../../../store/feedbackStore';
import { findPatientByNik, getEpisode, saveChanges } from '../../../store/recordsStore';
import { planRegistration } from '../../../store/registrationChanges';

const schema = z.object({
  ...pickFields(zPatientContent.shape, PATIENT_FIELDS),
  ...pickFields(zPregnancyContent.shape, PREGNANCY_FIELDS),
  phone: zPhoneNumber.nullish(),
  riskCodes: z.array(z.string()),
});

/** Returns the other patient who has `nik`, or null. An unchanged `nik` is not looked up. */
export function findNikOwner(nik, snapshot) {
  if (nik === snapshot.patient?.nik || !schema.shape.nik.safeParse(nik).success) return null;
  const patient = findPatientByNik(nik);
  return patient?.id === snapshot.patientId ? null : patient;
}

/** `mode` comes from `formModes.js`. */
export function usePatientForm(mode) {
  const navigation = useNavigation();
  const { draftKey, defaultValues, createSnapshot, syncErrors, episode, previousEpisode } = mode;

  function findErrors(values, snapshot) {
    const isNikTaken = findNikOwner(values.nik, snapshot) !== null;
    return findRegistrationErrors(values, { ...readClock(), episode, previousEpisode, isNikTaken });
  }

  async function handleSave(values, snapshot) {
    const changes = planRegistration(values, snapshot, {
      ...readClock(),
      previousEpisode,
      manualRisks: getEpisode(snapshot.pregnancyId)?.manualRisks,
      createId: getPlatform().crypto.createId,
    });
    await saveChanges(changes);
    showSnackbar(t(`patients.form.saved.${mode.name}`));
    mode.closeForm(navigation, snapshot.pregnancyId);
  }

  return useRecordForm({
    draftKey,
    defaultValues,
    createSnapshot,
    syncErrors,
    schema,
    findErrors,
    onSave: handleSave,
  });
}

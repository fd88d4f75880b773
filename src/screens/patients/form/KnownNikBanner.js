import { confirmIdentity } from '../confirmIdentity';
import { useFormValues } from './useFormValues';
import { useNavigation } from '@react-navigation/native';
import { useContext } from 'react';

import { Banner } from '../../../components/Banner';
import { FormContext } from '../../../components/form/Field';
import {
  isIdentityDifferent,
  canStartNextPregnancy,
  mergeTypedValues,
} from '../../../domain/registration';
import { t } from '../../../i18n';
import { removeDraft, saveDraft } from '../../../store/draftsStore';
import { useCurrentEpisode } from '../useCurrentEpisode';
import { createNextPregnancyMode } from './formModes';

function getMessageKey(episode) {
  if (!episode || canStartNextPregnancy(episode)) return 'ended';
  if (episode.patient.archived) return 'archived';
  return episode.pregnancy.closedOn ? 'checkDigits' : 'ongoing';
}

/** Leads from a NIK that `patient` already has to her record, or to her next pregnancy. */
export function KnownNikBanner({ patient, mode }) {
  const navigation = useNavigation();
  const { getValues } = useContext(FormContext);
  const episode = useCurrentEpisode(patient.id);
  const isDifferent = isIdentityDifferent(patient, useFormValues(['name', 'dob']));

  async function handleNextPregnancy() {
    const consequence = t('patients.form.knownNik.consequence');
    if (!(await confirmIdentity(patient, getValues(), consequence))) return;
    const { draftKey, defaultValues, createSnapshot } = createNextPregnancyMode(patient, episode);
    const route = { name: 'PatientForm', params: { patientId: patient.id } };
    const values = mergeTypedValues(defaultValues, getValues());
    saveDraft(draftKey, { values, snapshot: createSnapshot(), route, isOpen: true });
    removeDraft(mode.draftKey);
    navigation.replace(route.name, route.params);
  }

  const messageKey = mode.name === 'add' ? getMessageKey(episode) : 'checkDigits';
  const openAction = {
    label: t('patients.form.knownNik.openRecord'),
    onPress: () => navigation.push('PatientDetail', { pregnancyId: episode.pregnancy.id }),
  };
  const nextAction = { label: t('patients.actions.newPregnancy'), onPress: handleNextPregnancy };
  return (
    <Banner
      tone={isDifferent ? 'amber' : 'primary'}
      icon={isDifferent ? 'help-outline' : 'how-to-reg'}
      title={t('patients.form.knownNik.title', { name: patient.name })}
      message={t(`patients.form.knownNik.${isDifferent ? 'checkDigits' : messageKey}`)}
      actions={[episode && openAction, messageKey === 'ended' && nextAction].filter(Boolean)}
    />
  );
}

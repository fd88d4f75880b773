import { Banner } from '../../components/Banner';
import { FormScreen } from '../../components/form/FormScreen';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useAssessment } from '../../hooks/useAssessment';
import { useEpisode } from '../../hooks/useEpisodes';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';
import { getRecord, useRecordsStore } from '../../store/recordsStore';
import { ContactCard } from './form/ContactCard';
import { createAddMode, createEditMode, createNextPregnancyMode } from './form/formModes';
import { MedicalHistoryCard, ObstetricHistoryCard } from './form/HistoryCards';
import { IdentityCard } from './form/IdentityCard';
import { MeasurementsCard } from './form/MeasurementsCard';
import { PregnancyCard } from './form/PregnancyCard';
import { usePatientForm } from './form/usePatientForm';
import { useCurrentEpisode } from './useCurrentEpisode';

function PatientForm({ mode }) {
  const { name, episode, previousEpisode } = mode;
  const form = usePatientForm(mode);
  const today = useClockStore((clock) => clock.today);
  // Gestational and maternal age freeze when a pregnancy ends or is closed.
  const referenceDate = useAssessment(episode)?.endedOn ?? episode?.pregnancy.closedOn ?? today;

  return (
    <FormScreen
      form={form}
      title={t(`patients.form.titles.${name}`)}
      subtitle={form.snapshot.patient?.name}
      submitLabel={t(`patients.form.submitLabels.${name}`)}
    >
      {previousEpisode && (
        <Banner
          message={t(
            `patients.form.${previousEpisode.pregnancy.closedOn ? 'prefilled' : 'prefilledAndCloses'}`,
          )}
        />
      )}
      <IdentityCard mode={mode} today={today} referenceDate={referenceDate} />
      <PregnancyCard today={today} referenceDate={referenceDate} />
      <MeasurementsCard />
      <ContactCard />
      <ObstetricHistoryCard today={today} />
      <MedicalHistoryCard isPrefilled={Boolean(previousEpisode)} />
    </FormScreen>
  );
}

/** Adds a patient, edits the one of `pregnancyId`, or starts the next pregnancy of `patientId`. */
export function PatientFormScreen({ route }) {
  const { pregnancyId, patientId } = route.params ?? {};
  const episode = useEpisode(pregnancyId);
  const patient = useRecordsStore(() => getRecord(patientId));
  const previousEpisode = useCurrentEpisode(patientId);

  if (episode) return <PatientForm mode={createEditMode(episode)} />;
  if (patient) return <PatientForm mode={createNextPregnancyMode(patient, previousEpisode)} />;
  if (pregnancyId || patientId) return <MissingRecordScreen />;
  return <PatientForm mode={createAddMode()} />;
}

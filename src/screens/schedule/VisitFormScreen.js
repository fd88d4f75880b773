import { useNavigation } from '@react-navigation/native';

import { zVisitContent } from '../../api/generated/schemas';
import { FormScreen } from '../../components/form/FormScreen';
import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { Screen } from '../../components/Screen';
import { findVisitErrors } from '../../domain/validation/visitRules';
import { getNewVisitDefaults } from '../../domain/visitSuggestions';
import { useEpisode } from '../../hooks/useEpisodes';
import { useRecordForm } from '../../hooks/useRecordForm';
import { t } from '../../i18n';
import { formatDateTime } from '../../i18n/format';
import { getPlatform } from '../../services/platform';
import { readClock } from '../../store/clockStore';
import { showSnackbar } from '../../store/feedbackStore';
import { getRecord, saveChanges, useRecordsStore } from '../../store/recordsStore';
import { PatientPicker } from '../patients/PatientPicker';
import { VisitFields } from './VisitFields';

const zVisitForm = zVisitContent.pick({ dueAt: true, kind: true, reminder: true, notes: true });

function getDefaultValues(episode, visit, date) {
  const { dueAt, kind, reminder, notes } = visit ?? getNewVisitDefaults(episode, date, readClock());
  return { dueAt, kind, reminder: reminder ?? true, notes: notes ?? null };
}

function VisitForm({ episode, visit, date }) {
  const navigation = useNavigation();
  const pregnancyId = episode.pregnancy.id;
  const form = useRecordForm({
    draftKey: `visit:${visit?.id ?? pregnancyId}`,
    createSnapshot: () => (visit ? { record: visit } : { id: getPlatform().crypto.createId() }),
    schema: zVisitForm,
    defaultValues: getDefaultValues(episode, visit, date),
    findErrors: (content, { record }) =>
      findVisitErrors(content, { episode, stored: record, ...readClock() }),
    syncErrors: visit?.syncErrors,
    async onSave(content, { id, record }) {
      const creation = { recordType: 'visit', id, content: { ...content, pregnancyId } };
      await saveChanges([record ? { record, content } : creation]);
      showSnackbar(t('schedule.form.saved', { date: formatDateTime(content.dueAt) }));
      navigation.goBack();
    },
  });

  return (
    <FormScreen
      form={form}
      title={t(visit ? 'schedule.actions.move' : 'schedule.form.addTitle')}
      subtitle={episode.patient.name}
      submitLabel={t('schedule.form.save')}
    >
      <VisitFields episode={episode} ownerId={visit?.ownerId} />
    </FormScreen>
  );
}

/** Moves `visitId`, or adds a visit on the optional `date`. Without an id it asks for the patient. */
export function VisitFormScreen({ navigation, route }) {
  const { pregnancyId, visitId, date } = route.params ?? {};
  const visit = useRecordsStore(() => getRecord(visitId));
  const episode = useEpisode(visit?.pregnancyId ?? pregnancyId);

  if (!pregnancyId && !visitId) {
    const handleSelect = ({ pregnancy }) => navigation.setParams({ pregnancyId: pregnancy.id });
    return (
      <Screen title={t('schedule.form.choosePatient')} isScrollable={false}>
        <PatientPicker onSelect={handleSelect} />
      </Screen>
    );
  }
  if (!episode || (visitId && (!visit || visit.deletedAt))) return <MissingRecordScreen />;
  return <VisitForm episode={episode} visit={visit} date={date} />;
}

import { t } from '../../i18n';
import { requestConfirmation } from '../../store/feedbackStore';
import { getPatientEpisodes } from '../../store/recordsStore';
import { runWithFeedback } from '../../store/saveWithFeedback';
import { discardItem, listRecordsToDiscard } from '../../store/syncStore';
import { formatRecordName } from './syncText';

function getPregnancyFormName(errors) {
  if (errors.some(({ field }) => field.startsWith('outcome'))) return 'OutcomeForm';
  return errors.some(({ field }) => field.startsWith('clos')) ? 'ClosePregnancy' : 'PatientForm';
}

/** Returns the `[name, params]` of the form that corrects a rejected `item`, or null. */
export function getCorrectionRoute({ record, errors }) {
  const { id, pregnancyId, type } = record ?? {};
  switch (record?.recordType) {
    case 'patient': {
      const [episode] = getPatientEpisodes(id);
      return ['PatientForm', episode ? { pregnancyId: episode.pregnancy.id } : { patientId: id }];
    }
    case 'pregnancy':
      return [getPregnancyFormName(errors), { pregnancyId: id }];
    case 'session':
      return [type === 'INC' ? 'Labour' : 'SessionForm', { pregnancyId, type, sessionId: id }];
    case 'visit':
      return ['VisitForm', { pregnancyId, visitId: id }];
    case 'referral':
      return ['ReferralForm', { pregnancyId, referralId: id }];
    default:
      return null;
  }
}

/** Names every record that the discard removes, and discards `item` once she confirms. */
export async function confirmDiscard(item) {
  const names = listRecordsToDiscard(item.id).map((record) => `• ${formatRecordName(record)}`);
  const isConfirmed = await requestConfirmation({
    title: t('sync.discard.question'),
    message: [t('sync.discard.message'), ...names].join('\n'),
    confirmLabel: t('sync.discard.action'),
    tone: 'red',
  });
  if (isConfirmed) await runWithFeedback(() => discardItem(item.id), t('sync.discard.done'));
}

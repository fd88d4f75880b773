// A route is `[name, params]`, and an item is one of the sync store's `attentionItems`.
import { getPatientEpisodes } from '../../store/recordsStore';

/** No form has the field that these refuse. She sends the record again or discards the change. */
const CODES_WITHOUT_FORM = ['not_found', 'owner_only', 'not_planned', 'session_required'];

function getPregnancyRouteName(errors) {
  if (errors.some(({ code }) => code === 'duplicate')) return 'PatientDetail';
  if (errors.some(({ field }) => field.startsWith('outcome'))) return 'OutcomeForm';
  const isClosure = errors.some(({ field }) => ['closedOn', 'closureReason'].includes(field));
  return isClosure ? 'ClosePregnancy' : 'PatientForm';
}

function getRecordRoute({ recordType, id, pregnancyId, type }, errors) {
  switch (recordType) {
    case 'patient': {
      const [episode] = getPatientEpisodes(id);
      return ['PatientForm', episode ? { pregnancyId: episode.pregnancy.id } : { patientId: id }];
    }
    case 'pregnancy':
      return [getPregnancyRouteName(errors), { pregnancyId: id }];
    case 'session':
      return [type === 'INC' ? 'Labour' : 'SessionForm', { pregnancyId, sessionId: id }];
    case 'visit':
      return ['VisitForm', { pregnancyId, visitId: id }];
    case 'referral':
      return ['ReferralForm', { pregnancyId, referralId: id }];
    default:
      return null;
  }
}

/** Returns the route of the screen that corrects a rejected item, or null when none can. */
export function getCorrectionRoute({ record, errors }) {
  if (!record || record.voided || record.deletedAt) return null;
  if (errors.every(({ code }) => CODES_WITHOUT_FORM.includes(code))) return null;
  return getRecordRoute(record, errors);
}

function findEarlierRecord({ record, existingRecord }) {
  const dateKey = record.recordType === 'pregnancy' ? 'registeredOn' : 'date';
  return record[dateKey] < existingRecord[dateKey] ? record : existingRecord;
}

/**
 * Returns `{ name, route }` of what separates the two records of a duplicate `item`. The server
 * accepts both once the earlier pregnancy is closed, or the earlier labour ends without a birth.
 */
export function getDuplicateCorrection(item) {
  const { record, existingRecord, recordType, errors } = item;
  if (recordType === 'patient') return { name: 'nik', route: getRecordRoute(record, errors) };
  const earlierRecord = existingRecord && findEarlierRecord(item);
  if (!earlierRecord || earlierRecord.fields?.deliveredAt) {
    return { name: 'ownRecord', route: getRecordRoute(record, errors) };
  }
  const name = recordType === 'pregnancy' ? 'earlierPregnancy' : 'earlierLabour';
  return { name, route: getRecordRoute(earlierRecord, errors) };
}

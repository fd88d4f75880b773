import { sortByKeys } from './sortByKeys';

function groupByRecordType(records) {
  const recordsByType = {};
  records.forEach((record) => (recordsByType[record.recordType] ??= []).push(record));
  return recordsByType;
}

function buildEpisode(patient, pregnancy, records) {
  const children = records.filter((record) => record.pregnancyId === pregnancy.id);
  const members = [patient, pregnancy].concat(children);
  const childrenByType = groupByRecordType(children);
  const listChildren = (recordType, dateKey) =>
    sortByKeys(childrenByType[recordType] ?? [], [dateKey, 'createdAt', 'id']);
  return {
    patient,
    pregnancy,
    sessions: listChildren('session', 'date'),
    manualRisks: listChildren('manualRisk', 'detectedAt'),
    visits: listChildren('visit', 'dueAt').filter((visit) => !visit.deletedAt),
    referrals: listChildren('referral', 'referredAt'),
    ctgConclusions: listChildren('ctgConclusion', 'recordedAt'),
    isPending: members.some((record) => record.isPending),
    needsAttention: members.some((record) => record.needsAttention),
  };
}

/** Groups one patient's records into episodes, newest first. An episode needs its patient. */
export function buildEpisodes(records) {
  const patient = records.find((record) => record.recordType === 'patient');
  if (!patient) return [];
  const pregnancies = records.filter((record) => record.recordType === 'pregnancy');
  return sortByKeys(pregnancies, ['registeredOn', 'createdAt', 'id'])
    .reverse()
    .map((pregnancy) => buildEpisode(patient, pregnancy, records));
}

/** Returns the episode of the open pregnancy, else the latest one. */
export function selectCurrentEpisode(episodes) {
  return episodes.find((episode) => !episode.pregnancy.closedOn) ?? episodes[0];
}

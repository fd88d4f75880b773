import { appendAbnormalValues } from '../../domain/abnormalValues';
import { findLatest } from '../../domain/calendarDates';
import { useAssessment } from '../../hooks/useAssessment';
import { listSourceFields } from '../sessions/ReadingStats';
import { getLatestValues, isLabourOngoing } from './labourState';

const OBSERVED_FIELDS = ['fhrBpm', 'secondFetusFhrBpm', 'bp', 'proteinuria', 'bloodLossMl'];

/**
 * Returns the current alerts, then the risks on other observed values, as live findings. A labour
 * that a later session has followed has none.
 */
export function useLabourFindings(session, episode) {
  const { alerts, risks } = useAssessment(episode);
  const validSessions = episode.sessions.filter(({ voided }) => !voided);
  const isLatest = findLatest(validSessions, 'date')?.id === session.id;
  if (!isLatest && !isLabourOngoing(session, episode)) return [];
  const alertFields = alerts.map(({ field }) => field);
  const alertFindings = alerts.map((alert) => ({
    ...alert,
    kind: 'alert',
    severity: 'red',
    fields: listSourceFields(alert.field),
  }));
  const riskFindings = risks
    .filter(({ trigger }) => OBSERVED_FIELDS.includes(trigger?.field))
    .filter(({ trigger }) => !alertFields.includes(trigger.field))
    .map((risk) => ({ ...risk, kind: 'risk', fields: listSourceFields(risk.trigger.field) }));
  return appendAbnormalValues([...alertFindings, ...riskFindings], getLatestValues(session));
}

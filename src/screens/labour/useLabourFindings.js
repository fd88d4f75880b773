import { findLatest } from '../../domain/calendarDates';
import { useAssessment } from '../../hooks/useAssessment';
import { isLabourOngoing } from './labourState';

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
  const riskFields = OBSERVED_FIELDS.filter((field) =>
    alerts.every((alert) => alert.field !== field),
  );
  return [
    ...alerts.map((alert) => ({ ...alert, kind: 'alert', severity: 'red', fields: [alert.field] })),
    ...risks
      .filter(({ trigger }) => riskFields.includes(trigger?.field))
      .map((risk) => ({ ...risk, kind: 'risk', fields: [risk.trigger.field] })),
  ];
}

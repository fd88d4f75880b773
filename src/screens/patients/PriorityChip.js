import { Chip } from '../../components/Chip';
import { listPriorities } from '../../domain/patientFilters';
import { t } from '../../i18n';

const PRIORITY_CHIPS = {
  alert: { labelKey: 'clinical.referNow', tone: 'red', icon: 'emergency' },
  intrapartum: { labelKey: 'clinical.statuses.intrapartum', tone: 'accent', icon: 'timer' },
  referred: { labelKey: 'clinical.awaitingReferral', tone: 'amber', icon: 'local-hospital' },
  recheck: { labelKey: 'patients.filters.recheck', tone: 'amber', icon: 'replay' },
  highRisk: { labelKey: 'clinical.highRisk', tone: 'red', icon: 'warning' },
  krst: { labelKey: 'patients.filters.krst', tone: 'red' },
  pastEdd: { labelKey: 'patients.filters.pastEdd', tone: 'amber' },
  dueSoon: { labelKey: 'patients.filters.dueSoon', tone: 'primary' },
};

export function getPriorityChipProps(priority) {
  const { labelKey, ...chipProps } = PRIORITY_CHIPS[priority];
  return { ...chipProps, label: t(labelKey) };
}

/** The most urgent reason for attention, or nothing. */
export function PriorityChip({ assessment }) {
  const [priority] = listPriorities(assessment);
  return priority ? <Chip {...getPriorityChipProps(priority)} /> : null;
}

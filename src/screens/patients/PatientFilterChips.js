import { FilterChips } from '../../components/FilterChips';
import { t } from '../../i18n';

/** These lead the row, and only while they match someone. */
const URGENT_FILTERS = ['alert', 'intrapartum', 'referred', 'recheck'];
const PERMANENT_FILTERS = [
  'highRisk',
  'preterm',
  'term',
  'serotinus',
  'postnatal',
  'krst',
  'dueSoon',
  'pastEdd',
  'closed',
  'archived',
];

export function PatientFilterChips({ lists, filter, onChange }) {
  const urgentFilters = URGENT_FILTERS.filter((name) => name === filter || lists[name].length > 0);
  const options = ['all', ...urgentFilters, ...PERMANENT_FILTERS].map((name) => {
    const label = t(`patients.filters.${name}`);
    const hasCount = name !== 'all' && lists[name].length > 0;
    return { value: name, label: hasCount ? `${label} ${lists[name].length}` : label };
  });
  return <FilterChips options={options} value={filter} onChange={onChange} />;
}

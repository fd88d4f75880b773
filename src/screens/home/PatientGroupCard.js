import { LabourRow } from './LabourRow';
import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { EDD_GA_DAYS } from '../../domain/gestation';
import { findOpenLabour } from '../../domain/pregnancyStatus';
import { t } from '../../i18n';
import { formatAlerts } from '../../i18n/clinicalText';
import { formatGestationalAge, formatShortDate, joinParts } from '../../i18n/format';
import { SectionCard } from './SectionCard';

function AlertRow({ entry, ...rowProps }) {
  const alerts = entry.assessment.alerts.filter((alert) => !alert.isActedOn);
  return (
    <ListRow {...rowProps}>
      {formatAlerts(alerts).map((line) => (
        <AppText key={line} variant="secondary" tone="red">
          {line}
        </AppText>
      ))}
    </ListRow>
  );
}

function OpenLabourRow({ entry, title }) {
  return <LabourRow title={title} session={findOpenLabour(entry.episode.sessions)} />;
}

function RecheckRow({ entry, ...rowProps }) {
  const subtitle = formatAlerts(entry.assessment.alerts).join('\n');
  return <ListRow icon="replay" tone="amber" subtitle={subtitle} {...rowProps} />;
}

function ReferralRow({ entry, ...rowProps }) {
  const { destination, referredAt } = entry.assessment.openReferral;
  const subtitle = joinParts(destination, formatShortDate(referredAt));
  return <ListRow icon="local-hospital" tone="amber" subtitle={subtitle} {...rowProps} />;
}

function PastEddRow({ entry, ...rowProps }) {
  const { gaDays } = entry.assessment;
  const daysPast = t('home.daysPastEdd', { count: gaDays - EDD_GA_DAYS });
  const subtitle = joinParts(formatGestationalAge(gaDays), daysPast);
  return <ListRow icon="hourglass-bottom" tone="amber" subtitle={subtitle} {...rowProps} />;
}

function DueSoonRow({ entry, ...rowProps }) {
  const { gaDays, edd } = entry.assessment;
  const dueDate = t('home.edd', { date: formatShortDate(edd) });
  const subtitle = joinParts(formatGestationalAge(gaDays), dueDate);
  return <ListRow icon="pregnant-woman" subtitle={subtitle} {...rowProps} />;
}

const ROWS_BY_FILTER = {
  alert: AlertRow,
  intrapartum: OpenLabourRow,
  referred: ReferralRow,
  recheck: RecheckRow,
  pastEdd: PastEddRow,
  dueSoon: DueSoonRow,
};

/** The first patients of the patient list's `filter`. It renders nothing when there is none. */
export function PatientGroupCard({ summary, filter }) {
  const { navigate } = useNavigation();
  const { count, entries } = summary.groups[filter];
  if (count === 0) return null;
  const PatientRow = ROWS_BY_FILTER[filter];
  return (
    <SectionCard
      title={t(`home.groups.${filter}`)}
      totalCount={count}
      isUrgent={filter === 'alert'}
      onShowAll={() => navigate('Patients', { filter })}
    >
      {entries.map((entry) => (
        <PatientRow
          key={entry.episode.patient.id}
          entry={entry}
          title={entry.episode.patient.name}
          onPress={() => navigate('PatientDetail', { pregnancyId: entry.episode.pregnancy.id })}
        />
      ))}
    </SectionCard>
  );
}

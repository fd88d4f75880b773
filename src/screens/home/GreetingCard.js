import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, Row } from '../../components/Layout';
import { StatGrid } from '../../components/StatGrid';
import { getDayPeriod, getShortName } from '../../domain/greeting';
import { useOpenConsultations } from '../../hooks/useOpenConsultations';
import { t } from '../../i18n';
import { formatDatePattern } from '../../i18n/format';
import { useAuthStore } from '../../store/authStore';
import { useClockStore } from '../../store/clockStore';
import { useSyncStore } from '../../store/syncStore';
import { SyncIndicator } from '../sync/SyncIndicator';

function Counts({ summary }) {
  const { navigate } = useNavigation();
  const consultationCount = useOpenConsultations().length;
  const hasDownloaded = useSyncStore((state) => state.hasDownloaded);
  const missedCount = summary.missed.length;
  const highRiskCount = summary.groups.highRisk.count;
  const stats = [
    {
      label: t('common.today'),
      value: summary.todayItems.length,
      onPress: () => navigate('Schedule', { view: 'day' }),
    },
    {
      label: t('clinical.options.status.missed'),
      value: missedCount,
      tone: missedCount > 0 ? 'amber' : undefined,
      onPress: () => navigate('Schedule', { isLateExpanded: true }),
    },
    {
      label: t('clinical.highRisk'),
      value: highRiskCount,
      tone: highRiskCount > 0 ? 'red' : undefined,
      onPress: () => navigate('Patients', { filter: 'highRisk' }),
    },
    {
      label: t('common.tabs.Consultations'),
      value: consultationCount,
      onPress: () => navigate('Consultations'),
    },
  ];
  // Before the first download ends, a count of zero is unknown and shows as a dash.
  const omitZero = (stat) => ({ ...stat, value: stat.value || null });
  return <StatGrid stats={hasDownloaded ? stats : stats.map(omitZero)} />;
}

export function GreetingCard({ summary }) {
  const today = useClockStore((clock) => clock.today);
  const period = useClockStore(getDayPeriod);
  const fullName = useAuthStore((state) => state.account?.user.name ?? '');
  return (
    <Card>
      <Row>
        <Column isExpanded>
          <AppText variant="secondary">{formatDatePattern(today, 'EEEE, d MMMM yyyy')}</AppText>
          <AppText variant="title" role="heading">
            {t(`home.greetings.${period}`, { name: getShortName(fullName) })}
          </AppText>
        </Column>
        <SyncIndicator />
      </Row>
      <Counts summary={summary} />
    </Card>
  );
}

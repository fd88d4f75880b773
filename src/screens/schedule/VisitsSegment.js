import { useNavigation } from '@react-navigation/native';

import { Card } from '../../components/Card';
import { Column, DividedList } from '../../components/Layout';
import { EmptyState } from '../../components/States';
import { isUnderCare, listEntryItems } from '../../domain/agenda';
import { isVisitOpen } from '../../domain/visits';
import { useAssessment } from '../../hooks/useAssessment';
import { t } from '../../i18n';
import { formatDatePattern } from '../../i18n/format';
import { SectionHeading } from './SectionHeading';
import { useVisitActions } from './useVisitActions';
import { VisitRow } from './VisitRow';

/** A cancelled visit has no action once care has ended. */
const hasActions = ({ visit, episode }) => visit.status !== 'cancelled' || isUnderCare(episode);

function VisitGroup({ title, items, onPress }) {
  if (items.length === 0) return null;
  return (
    <Column gap="sm">
      <SectionHeading title={title} />
      <Card isCompact>
        <DividedList>
          {items.map((item) => (
            <VisitRow
              key={item.visit.id}
              item={item}
              title={formatDatePattern(item.visit.dueAt, 'EEE, d MMM yyyy')}
              onPress={hasActions(item) ? onPress : undefined}
            />
          ))}
        </DividedList>
      </Card>
    </Column>
  );
}

function NoVisitsState({ episode }) {
  const navigation = useNavigation();
  const planningProps = isUnderCare(episode) && {
    message: t('schedule.segment.emptyMessage'),
    action: {
      variant: 'outline',
      icon: 'add',
      label: t('schedule.addVisit'),
      onPress: () => navigation.navigate('VisitForm', { pregnancyId: episode.pregnancy.id }),
    },
  };
  return <EmptyState icon="event" title={t('schedule.segment.emptyTitle')} {...planningProps} />;
}

/** The Visits segment of Patient Detail. */
export function VisitsSegment({ episode }) {
  const assessment = useAssessment(episode);
  const { showActions, sheet } = useVisitActions();
  const items = listEntryItems({ episode, assessment });
  if (items.length === 0) return <NoVisitsState episode={episode} />;

  const openItems = items.filter(({ visit }) => isVisitOpen(visit));
  const pastItems = items.filter(({ visit }) => !isVisitOpen(visit)).reverse();
  return (
    <Column gap="md">
      <VisitGroup title={t('schedule.segment.open')} items={openItems} onPress={showActions} />
      <VisitGroup title={t('schedule.segment.history')} items={pastItems} onPress={showActions} />
      {sheet}
    </Column>
  );
}

import { useEffect, useRef } from 'react';

import { AppText } from '../../components/AppText';
import { OverflowMenu } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { PartographChart } from '../../components/charts/PartographChart';
import { Screen } from '../../components/Screen';
import { listDueObservations } from '../../domain/partograph';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { useClockStore } from '../../store/clockStore';
import { syncNow } from '../../store/syncStore';
import { VisitSuggestionCard } from '../schedule/VisitSuggestionCard';
import { SessionDetailScreen } from '../sessions/SessionDetailScreen';
import { formatSubtitle } from '../sessions/sessionText';
import { SyncErrorBanners } from '../sessions/SyncErrorBanners';
import { getSessionParams } from '../sessions/withRecords';
import { DeliveryCard } from './DeliveryCard';
import { listLabourActions } from './labourActions';
import { acceptsObservations } from './labourState';
import { LabourStatusCard } from './LabourStatusCard';
import { ObservationsCard } from './ObservationsCard';

function LabourRecord(props) {
  const { episode, session, navigation } = props;
  const now = useClockStore((clock) => clock.now);
  const params = getSessionParams(session);
  const isDelivered = Boolean(session.fields.deliveredAt);
  const isOpen = acceptsObservations(session, episode);
  const dueChecks = isOpen ? listDueObservations(session, now) : [];
  const openDelivery = () => navigation.navigate('DeliveryForm', params);
  const openObservation = (observationId) =>
    navigation.navigate('ObservationForm', { ...params, observationId });

  // A change can raise an alert, which is shown at the top.
  const scrollRef = useRef(null);
  useEffect(() => {
    scrollRef.current.scrollTo({ y: 0, animated: false });
  }, [session.amendments.length]);

  const footer = isOpen && (
    <ButtonRow>
      {!isDelivered && (
        <Button variant="outline" label={t('labour.recordBirth')} onPress={openDelivery} />
      )}
      <Button icon="add" label={t('labour.observation.add')} onPress={() => openObservation()} />
    </ButtonRow>
  );

  return (
    <Screen
      title={t('labour.title')}
      subtitle={formatSubtitle(episode, session.date, session.type)}
      headerTrailing={<OverflowMenu actions={listLabourActions(props)} />}
      footer={footer}
      onRefresh={syncNow}
      scrollRef={scrollRef}
    >
      <SyncErrorBanners session={session} />
      <LabourStatusCard session={session} episode={episode} dueChecks={dueChecks} />
      {isDelivered && <DeliveryCard session={session} episode={episode} onEdit={openDelivery} />}
      {isDelivered && <VisitSuggestionCard episode={episode} />}
      <Card title={t('labour.partograph')}>
        <PartographChart session={session} />
      </Card>
      <ObservationsCard
        session={session}
        episode={episode}
        onSelect={({ id }) => openObservation(id)}
      />
      {session.notes && (
        <Card title={getFieldLabel('notes')}>
          <AppText>{session.notes}</AppText>
        </Card>
      )}
    </Screen>
  );
}

/** The live record of an INC session. A voided one is read-only. */
export function LabourScreen(props) {
  return props.session.voided ? <SessionDetailScreen {...props} /> : <LabourRecord {...props} />;
}

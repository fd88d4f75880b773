import { useState } from 'react';

import { getConsultationResource } from '../../../api/resources';
import { Screen } from '../../../components/Screen';
import { SegmentedControl } from '../../../components/SegmentedControl';
import { NoDataScreen, StaleDataBanner } from '../../../components/ServerStates';
import { useServerData } from '../../../hooks/useServerData';
import { t } from '../../../i18n';
import { formatPatient } from '../consultationText';
import { MessageComposer } from '../MessageComposer';
import { MessageList } from '../MessageList';
import { PatientSummary } from '../PatientSummary';
import { WithdrawnBanner } from '../StatusCard';
import { useThreadScroll } from '../useThreadScroll';
import { AnswerButton, CloseButton, ReleaseMenu } from './ReviewActions';
import { TraceSegment } from './TraceSegment';

const SEGMENTS = { trace: TraceSegment, patient: PatientSummary, messages: MessageList };
const ACTION_BUTTONS_BY_STATUS = { claimed: AnswerButton, answered: CloseButton };

function listSegmentOptions({ unreadCount }) {
  const hasUnread = unreadCount > 0;
  return [
    { value: 'trace', icon: 'monitor-heart', label: t('consultations.review.trace') },
    { value: 'patient', icon: 'pregnant-woman', label: t('consultations.review.patient') },
    {
      value: 'messages',
      icon: hasUnread ? 'mark-chat-unread' : 'chat-bubble-outline',
      label: t(`consultations.messages.${hasUnread ? 'unreadTitle' : 'title'}`, {
        count: unreadCount,
      }),
    },
  ];
}

function WithdrawnReview({ consultation }) {
  return (
    <Screen
      title={t('consultations.title')}
      subtitle={consultation.patientName}
      footer={<MessageComposer consultation={consultation} />}
    >
      <WithdrawnBanner />
      <MessageList consultation={consultation} />
    </Screen>
  );
}

function Review({ query }) {
  const consultation = query.data;
  const { id, status } = consultation;
  const [segment, setSegment] = useState('trace');
  const isThreadShown = segment === 'messages';
  const threadScrollRef = useThreadScroll(consultation, isThreadShown);
  const Segment = SEGMENTS[segment];
  const ActionButton = ACTION_BUTTONS_BY_STATUS[status];
  const actionButton = ActionButton && <ActionButton consultationId={id} />;

  return (
    <Screen
      title={t('consultations.title')}
      subtitle={formatPatient(consultation)}
      headerTrailing={status === 'claimed' && <ReleaseMenu consultationId={id} />}
      footer={isThreadShown ? <MessageComposer consultation={consultation} /> : actionButton}
      scrollRef={isThreadShown ? threadScrollRef : undefined}
      onRefresh={query.refetch}
    >
      <StaleDataBanner query={query} />
      <SegmentedControl
        options={listSegmentOptions(consultation)}
        value={segment}
        onChange={setSegment}
      />
      <Segment consultation={consultation} />
    </Screen>
  );
}

/** The obstetrician's view of a consultation that she has claimed. */
export function ReviewScreen({ route }) {
  const query = useServerData(getConsultationResource(route.params.consultationId));
  const consultation = query.data;
  if (!consultation) return <NoDataScreen feature="consultations" query={query} />;
  if (consultation.status === 'withdrawn') return <WithdrawnReview consultation={consultation} />;
  return <Review key={consultation.id} query={query} />;
}

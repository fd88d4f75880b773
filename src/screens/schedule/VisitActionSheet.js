import { useNavigation, useRoute } from '@react-navigation/native';

import { ActionSheet } from '../../components/BottomSheet';
import { callPhoneNumber } from '../../components/CallButton';
import { isUnderCare } from '../../domain/agenda';
import { getVisitStatus, isVisitOpen } from '../../domain/visits';
import { t } from '../../i18n';
import { formatDateTime, formatPhoneNumber } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { cancelVisit, deleteVisit } from './visitActions';

export function VisitActionSheet({ item, onComplete, onClose }) {
  const { navigate } = useNavigation();
  const isOnPatientDetail = useRoute().name === 'PatientDetail';
  const { visit, episode } = item;
  const { pregnancyId, sessionId } = visit;
  const { name, phone } = episode.patient;
  const status = useClockStore((clock) => getVisitStatus(visit, clock.now));
  const isOpen = isVisitOpen(visit);

  const actions = [
    isOpen && {
      icon: 'check',
      tone: 'green',
      title: t('schedule.actions.complete'),
      subtitle: t('schedule.actions.completeHint'),
      onPress: () => onComplete(item),
    },
    isOpen && {
      icon: 'edit-calendar',
      title: t('schedule.actions.move'),
      subtitle: formatDateTime(visit.dueAt),
      onPress: () => navigate('VisitForm', { pregnancyId, visitId: visit.id }),
    },
    status === 'done' && {
      icon: 'assignment',
      title: t('schedule.actions.openSession'),
      onPress: () => navigate('SessionDetail', { pregnancyId, sessionId }),
    },
    status === 'cancelled' &&
      isUnderCare(episode) && {
        icon: 'event',
        title: t('schedule.addVisit'),
        onPress: () => navigate('VisitForm', { pregnancyId }),
      },
    !isOnPatientDetail && {
      icon: 'person',
      title: t('schedule.actions.openPatient'),
      onPress: () => navigate('PatientDetail', { pregnancyId }),
    },
    isOpen &&
      phone && {
        icon: 'call',
        title: t('common.call'),
        subtitle: formatPhoneNumber(phone),
        onPress: () => callPhoneNumber(phone),
      },
    isOpen && {
      icon: 'block',
      tone: 'amber',
      title: t('schedule.actions.cancel'),
      onPress: () => cancelVisit(visit),
    },
    status === 'planned' && {
      icon: 'delete-outline',
      tone: 'red',
      title: t('schedule.actions.delete'),
      onPress: () => deleteVisit(visit),
    },
  ];
  return <ActionSheet title={name} actions={actions} onClose={onClose} />;
}

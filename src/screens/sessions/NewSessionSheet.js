import { useNavigation } from '@react-navigation/native';

import { ActionSheet } from '../../components/BottomSheet';
import { findOpenLabour, getPregnancyEnd } from '../../domain/pregnancyStatus';
import { t } from '../../i18n';
import { useClockStore } from '../../store/clockStore';

const ICONS = { ANC: 'pregnant-woman', INC: 'monitor-heart', PNC: 'volunteer-activism' };

/** Chooses the type of a new session. Saving it completes the visit `visitId`. */
export function NewSessionSheet({ episode, visitId, onClose }) {
  const navigation = useNavigation();
  const timeZone = useClockStore((clock) => clock.timeZone);
  const pregnancyId = episode.pregnancy.id;
  const end = getPregnancyEnd(episode, timeZone);
  const labourId = end ? end.sessionId : findOpenLabour(episode.sessions)?.id;
  const types = end ? ['PNC', labourId && 'INC', 'ANC'].filter(Boolean) : ['ANC', 'INC', 'PNC'];
  const descriptionKeys = {
    ANC: end ? 'earlierAnc' : 'ANC',
    INC: labourId ? 'existingLabour' : 'INC',
    PNC: 'PNC',
  };

  function openSession(type) {
    if (type !== 'INC') navigation.navigate('SessionForm', { pregnancyId, type, visitId });
    else if (labourId) navigation.navigate('Labour', { pregnancyId, sessionId: labourId });
    else navigation.navigate('AdmissionForm', { pregnancyId, visitId });
  }

  const actions = types.map((type) => ({
    icon: ICONS[type],
    tone: type === 'PNC' ? 'accent' : 'primary',
    title: t(`sessions.titles.${type}`),
    subtitle: t(`sessions.descriptions.${descriptionKeys[type]}`),
    onPress: () => openSession(type),
  }));
  return <ActionSheet title={t('sessions.newSession')} actions={actions} onClose={onClose} />;
}

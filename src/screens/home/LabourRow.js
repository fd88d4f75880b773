import { useNavigation } from '@react-navigation/native';

import { AppText } from '../../components/AppText';
import { ListRow } from '../../components/ListRow';
import { getLabourStage, listDueObservations } from '../../domain/partograph';
import { t } from '../../i18n';
import { formatTime } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { getSessionParams } from '../sessions/withRecords';

/** The stage and the next observation of the INC `session`. It opens the Labour screen. */
export function LabourRow({ title, session }) {
  const { navigate } = useNavigation();
  const now = useClockStore((clock) => clock.now);
  const [nextCheck] = listDueObservations(session, now);
  return (
    <ListRow
      icon="timer"
      tone="accent"
      title={title}
      subtitle={t(`clinical.labourStages.${getLabourStage(session).stage}`)}
      onPress={() => navigate('Labour', getSessionParams(session))}
    >
      {nextCheck && (
        <AppText variant="secondary" tone={nextCheck.isDue ? 'amber' : undefined}>
          {t(nextCheck.isDue ? 'home.observationDue' : 'home.nextObservation', {
            time: formatTime(nextCheck.dueAt),
          })}
        </AppText>
      )}
    </ListRow>
  );
}

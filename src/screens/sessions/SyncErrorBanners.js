import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { t } from '../../i18n';
import { formatTime, joinParts } from '../../i18n/format';
import { formatFieldError } from '../sync/syncText';
import { getSessionParams } from './withRecords';

/** Returns the `[name, params]` of the screen that corrects `error` of `session`. */
function getCorrectionRoute(session, { field, code }, observation) {
  const params = getSessionParams(session);
  if (session.voided || ['duplicate', 'not_found'].includes(code)) return ['Sync'];
  if (session.type !== 'INC') return ['SessionForm', params];
  if (observation) return ['ObservationForm', { ...params, observationId: observation.id }];
  return [field.startsWith('fields.') ? 'DeliveryForm' : 'AdmissionForm', params];
}

function SyncErrorBanner({ message, label, route }) {
  const navigation = useNavigation();
  return (
    <Banner
      tone="amber"
      icon="sync-problem"
      title={t('sessions.rejection.title')}
      message={message}
      actions={[{ label, onPress: () => navigation.navigate(...route) }]}
    />
  );
}

/** Why the server refused `session`, with the way to correct each error. */
export function SyncErrorBanners({ session }) {
  if (session.needsAttention && session.syncErrors.length === 0) {
    return (
      <SyncErrorBanner
        message={t('sessions.rejection.conflict')}
        label={t('sessions.rejection.resolve')}
        route={['Sync']}
      />
    );
  }
  return session.syncErrors.map((error) => {
    const observation = session.fields.observations?.find(({ id }) => error.field.includes(id));
    const source =
      observation && t('labour.observation.at', { time: formatTime(observation.observedAt) });
    return (
      <SyncErrorBanner
        key={`${error.field} ${error.code}`}
        message={joinParts(source, formatFieldError(error))}
        label={t('sessions.rejection.correct')}
        route={getCorrectionRoute(session, error, observation)}
      />
    );
  });
}

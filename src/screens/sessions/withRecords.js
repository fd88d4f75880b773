import { MissingRecordScreen } from '../../components/MissingRecordScreen';
import { useEpisode } from '../../hooks/useEpisodes';
import { getRecord, useRecordsStore } from '../../store/recordsStore';

/**
 * Returns a route component that passes the route's params to `RecordScreen` as props, with the
 * `episode` of `pregnancyId` and the `session` of the optional `sessionId`.
 */
export function withRecords(RecordScreen) {
  return function RecordRoute({ route, navigation }) {
    const { pregnancyId, sessionId, ...params } = route.params;
    const episode = useEpisode(pregnancyId);
    const session = useRecordsStore(() => (sessionId ? getRecord(sessionId) : null));
    if (!episode || (sessionId && !session)) return <MissingRecordScreen />;
    return <RecordScreen {...params} episode={episode} session={session} navigation={navigation} />;
  };
}

/** Returns the params of the routes that show or edit `session`. */
export function getSessionParams(session) {
  return { pregnancyId: session.pregnancyId, sessionId: session.id };
}

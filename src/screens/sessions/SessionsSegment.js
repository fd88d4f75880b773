import { Column } from '../../components/Layout';
import { EmptyState } from '../../components/States';
import { t } from '../../i18n';
import { acceptsNewSessions } from '../../store/sessionChanges';
import { SessionCard } from './SessionCard';

/** The sessions of `episode`, newest first. */
export function SessionsSegment({ episode }) {
  if (episode.sessions.length === 0) {
    const message = t(
      acceptsNewSessions(episode) ? 'sessions.empty.open' : 'sessions.empty.closed',
    );
    return <EmptyState icon="assignment" title={t('sessions.empty.title')} message={message} />;
  }
  return (
    <Column gap="md">
      {[...episode.sessions].reverse().map((session) => (
        <SessionCard key={session.id} session={session} episode={episode} />
      ))}
    </Column>
  );
}

import { Column } from '../../components/Layout';
import { EmptyState } from '../../components/States';
import { isUnderCare } from '../../domain/agenda';
import { t } from '../../i18n';
import { OutcomeCard } from '../pregnancies/OutcomeCard';
import { SessionCard } from './SessionCard';

/** The sessions of `episode`, newest first, with its outcome below the postnatal ones. */
export function SessionsSegment({ episode }) {
  const { pregnancy, sessions } = episode;
  if (sessions.length === 0 && !pregnancy.outcome) {
    const message = t(`sessions.empty.${isUnderCare(episode) ? 'open' : 'closed'}`);
    return <EmptyState icon="assignment" title={t('sessions.empty.title')} message={message} />;
  }

  function renderCards(isIncluded) {
    return sessions
      .filter(isIncluded)
      .reverse()
      .map((session) => <SessionCard key={session.id} session={session} episode={episode} />);
  }

  return (
    <Column gap="md">
      {renderCards(({ type }) => type === 'PNC')}
      {pregnancy.outcome && <OutcomeCard pregnancy={pregnancy} />}
      {renderCards(({ type }) => type !== 'PNC')}
    </Column>
  );
}

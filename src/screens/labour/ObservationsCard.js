import { useMemo } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Column, DividedList, Row } from '../../components/Layout';
import { ListRow } from '../../components/ListRow';
import { SPACING } from '../../constants/theme';
import { appendAbnormalValues } from '../../domain/abnormalValues';
import { toCalendarDate } from '../../domain/calendarDates';
import { listObservationFindings } from '../../domain/liveFindings';
import { listObservations } from '../../domain/partograph';
import { t } from '../../i18n';
import { formatShortDate, formatTime, joinParts } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { FindingChips } from '../sessions/FindingChips';
import { listObservationTexts } from './observationText';

function ObservationRow({ observation, session, episode, onSelect }) {
  const today = useClockStore((clock) => clock.today);
  const timeZone = useClockStore((clock) => clock.timeZone);
  // Every row runs all the rules, and the screen renders each minute.
  const findings = useMemo(() => {
    if (session.voided) return [];
    const ruleFindings = listObservationFindings(observation, { session, episode, timeZone });
    return appendAbnormalValues(ruleFindings, observation);
  }, [observation, session, episode, timeZone]);
  const { observedAt } = observation;
  const [title, ...otherTexts] = listObservationTexts(observation);
  const time = (
    <Column>
      <AppText variant="heading" style={styles.time}>
        {formatTime(observedAt)}
      </AppText>
      {toCalendarDate(observedAt, timeZone) !== today && (
        <AppText variant="caption">{formatShortDate(observedAt)}</AppText>
      )}
    </Column>
  );
  return (
    <ListRow
      leading={time}
      title={title}
      subtitle={joinParts(...otherTexts)}
      onPress={onSelect && (() => onSelect(observation))}
    >
      {findings.length > 0 && (
        <Row isWrapping gap="xs" style={styles.findings}>
          <FindingChips findings={findings} />
        </Row>
      )}
    </ListRow>
  );
}

/** The observations, newest first. */
export function ObservationsCard({ session, episode, onSelect }) {
  const observations = listObservations(session).reverse();
  return (
    <Card title={t('labour.observation.listTitle')}>
      {observations.length === 0 ? (
        <AppText variant="secondary">{t('labour.observation.empty')}</AppText>
      ) : (
        <DividedList>
          {observations.map((observation) => (
            <ObservationRow
              key={observation.id}
              observation={observation}
              session={session}
              episode={episode}
              onSelect={onSelect}
            />
          ))}
        </DividedList>
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  time: { fontVariant: ['tabular-nums'] },
  findings: { paddingTop: SPACING.xs },
});

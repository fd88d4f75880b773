import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { TONE_ICONS } from '../../constants/theme';
import { listSessionFindings } from '../../domain/liveFindings';
import { describeFinding, getFieldLabel } from '../../i18n/clinicalText';
import { formatDate } from '../../i18n/format';
import { useClockStore } from '../../store/clockStore';
import { ReadingStats } from './ReadingStats';
import { formatPregnancyTime, formatSessionCode } from './sessionText';
import { getSessionParams } from './withRecords';

const STAT_FIELDS = {
  ANC: ['bp', 'weightKg', 'fundalCm', 'fhrBpm'],
  PNC: ['bp', 'pulseBpm', 'temperatureC'],
};
const CODE_TONES = { ANC: 'primary', INC: 'accent', PNC: 'accent' };

/** Returns the abnormal values of the stored `session`; none when it is voided. */
export function useSessionFindings(session, episode) {
  const timeZone = useClockStore((clock) => clock.timeZone);
  return session.voided ? [] : listSessionFindings(session, { episode, timeZone });
}

export function SessionCodeChip({ session, episode }) {
  const tone = session.voided ? 'neutral' : CODE_TONES[session.type];
  return <Chip tone={tone} label={formatSessionCode(session, episode)} />;
}

function StatusChips({ session, findings }) {
  if (!session.voided && !session.isPending && findings.length === 0) return null;
  return (
    <Row isWrapping>
      {session.voided && <Chip icon="block" label={getFieldLabel('voided')} />}
      {findings.map((finding) => (
        <Chip
          key={finding.code}
          tone={finding.severity}
          icon={TONE_ICONS[finding.severity]}
          label={describeFinding(finding).title}
        />
      ))}
      <SyncChip record={session} />
    </Row>
  );
}

function SessionSummary({ session, findings }) {
  if (session.type === 'INC') return null;
  const fields = STAT_FIELDS[session.type];
  return <ReadingStats fields={fields} values={session.fields} findings={findings} />;
}

export function SessionCard({ session, episode }) {
  const navigation = useNavigation();
  const findings = useSessionFindings(session, episode);
  const routeName = session.type === 'INC' && !session.voided ? 'Labour' : 'SessionDetail';
  return (
    <Card onPress={() => navigation.navigate(routeName, getSessionParams(session))}>
      <Row isSpaced isWrapping>
        <Row>
          <SessionCodeChip session={session} episode={episode} />
          <AppText variant="emphasis" style={session.voided && styles.voided}>
            {formatDate(session.date)}
          </AppText>
        </Row>
        <AppText variant="secondary">{formatPregnancyTime(episode, session.date)}</AppText>
      </Row>
      {!session.voided && <SessionSummary session={session} findings={findings} />}
      <StatusChips session={session} findings={findings} />
    </Card>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});

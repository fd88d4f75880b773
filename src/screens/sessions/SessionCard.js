import { useNavigation } from '@react-navigation/native';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Card } from '../../components/Card';
import { Chip, SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { getFieldLabel } from '../../i18n/clinicalText';
import { formatDate } from '../../i18n/format';
import { LabourSummary } from '../labour/LabourSummary';
import { FindingChips } from './FindingChips';
import { ReadingStats } from './ReadingStats';
import { formatPregnancyTime, formatSessionCode } from './sessionText';
import { useSessionFindings } from './useSessionFindings';
import { getSessionParams } from './withRecords';

const STAT_FIELDS = {
  ANC: ['bp', 'weightKg', 'fundalCm', 'fhrBpm'],
  PNC: ['bp', 'pulseBpm', 'temperatureC'],
};
const CODE_TONES = { ANC: 'primary', INC: 'accent', PNC: 'accent' };

export function SessionCodeChip({ session, episode }) {
  const tone = session.voided ? 'neutral' : CODE_TONES[session.type];
  return <Chip tone={tone} label={formatSessionCode(session, episode)} />;
}

function StatusChips({ session, findings }) {
  if (!session.voided && !session.isPending && findings.length === 0) return null;
  return (
    <Row isWrapping>
      {session.voided && <Chip icon="block" label={getFieldLabel('voided')} />}
      <FindingChips findings={findings} />
      <SyncChip record={session} />
    </Row>
  );
}

function SessionSummary({ session, episode, findings }) {
  if (session.type === 'INC') return <LabourSummary session={session} episode={episode} />;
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
        <AppText variant="secondary">
          {formatPregnancyTime(episode, session.date, session.type)}
        </AppText>
      </Row>
      {!session.voided && (
        <SessionSummary session={session} episode={episode} findings={findings} />
      )}
      <StatusChips session={session} findings={findings} />
    </Card>
  );
}

const styles = StyleSheet.create({
  voided: { textDecorationLine: 'line-through' },
});

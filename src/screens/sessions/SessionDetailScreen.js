import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { OverflowMenu } from '../../components/BottomSheet';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { SyncChip } from '../../components/Chip';
import { Row } from '../../components/Layout';
import { Screen } from '../../components/Screen';
import { SENSITIVE_FIELDS } from '../../domain/riskCatalogue';
import { t } from '../../i18n';
import { getFieldLabel } from '../../i18n/clinicalText';
import { formatDateTime } from '../../i18n/format';
import { syncNow } from '../../store/syncStore';
import { DeliveryCard } from '../labour/DeliveryCard';
import { ObservationsCard } from '../labour/ObservationsCard';
import { buildCorrectionAction } from './corrections';
import { FieldRows, listRecordedFields } from './FieldRows';
import { FindingBanner } from './form/FindingBanners';
import { HistoryCard } from './HistoryCard';
import { SessionCodeChip } from './SessionCard';
import { formatSubtitle } from './sessionText';
import { SyncErrorBanners } from './SyncErrorBanners';
import { useSessionFindings } from './useSessionFindings';
import { getSessionParams } from './withRecords';

const FIELDS_BY_SECTION = {
  mother: ['bp', 'weightKg', 'muacCm', 'pulseBpm', 'temperatureC', 'oedema', 'dangerSigns'],
  fetus: ['fundalCm', 'fhrBpm', 'secondFetusFhrBpm', 'isFhrNotHeard', 'presentation'],
  recovery: ['lochia', 'involution', 'breastfeeding'],
  tests: ['hbGdl', 'proteinuria', ...SENSITIVE_FIELDS],
  care: [
    'ironTabletCount',
    'ttStatus',
    'isSeenByDoctor',
    'contraception',
    'disposition',
    'complaints',
    'notes',
  ],
};

function SectionCards({ session, findings }) {
  const values = { ...session.fields, notes: session.notes };
  return Object.entries(FIELDS_BY_SECTION)
    .filter(([, fields]) => listRecordedFields(fields, values).length > 0)
    .map(([section, fields]) => (
      <Card key={section} title={t(`sessions.sections.${section}`)}>
        <FieldRows fields={fields} values={values} findings={findings} />
      </Card>
    ));
}

function MainAction({ session, navigation }) {
  const params = getSessionParams(session);
  return session.type === 'INC' ? (
    <Button label={t('labour.open')} onPress={() => navigation.popTo('Labour', params)} />
  ) : (
    <Button
      icon="edit"
      label={t('sessions.amend')}
      onPress={() => navigation.navigate('SessionForm', params)}
    />
  );
}

export function SessionDetailScreen({ episode, session, navigation }) {
  const findings = useSessionFindings(session, episode);
  const correction = session.voided ? 'restoreSession' : 'voidSession';
  return (
    <Screen
      title={t(`sessions.titles.${session.type}`)}
      subtitle={formatSubtitle(episode, session.date, session.type)}
      headerTrailing={
        <OverflowMenu actions={[buildCorrectionAction(navigation, session, { correction })]} />
      }
      footer={!session.voided && <MainAction session={session} navigation={navigation} />}
      onRefresh={syncNow}
    >
      <SyncErrorBanners session={session} />
      <Card>
        <Row isWrapping>
          <SessionCodeChip session={session} episode={episode} />
          <AppText variant="emphasis">{formatDateTime(session.date)}</AppText>
          <SyncChip record={session} />
        </Row>
        {session.voided && (
          <Banner
            tone="neutral"
            icon="block"
            title={`${getFieldLabel('voided')}.`}
            message={t('sessions.voidedNotice')}
          />
        )}
        {findings.map((finding) => (
          <FindingBanner key={finding.code} finding={finding} />
        ))}
      </Card>
      {session.fields.deliveredAt && <DeliveryCard session={session} episode={episode} />}
      {session.fields.observations && <ObservationsCard session={session} episode={episode} />}
      <SectionCards session={session} findings={findings} />
      <HistoryCard session={session} />
    </Screen>
  );
}

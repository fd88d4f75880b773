import { confirmIdentity } from '../patients/confirmIdentity';
import { getDuplicateCorrection } from './correctionRoutes';
import { withAttentionItem } from './withAttentionItem';
import { AppText } from '../../components/AppText';
import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { DividedList } from '../../components/Layout';
import { DetailRow } from '../../components/ListRow';
import { Screen } from '../../components/Screen';
import { t } from '../../i18n';
import { formatFieldValue, getFieldLabel } from '../../i18n/clinicalText';
import { formatDateTime, joinParts } from '../../i18n/format';
import { getMemberName } from '../../store/members';
import { runWithFeedback } from '../../store/saveWithFeedback';
import { confirmDuplicate } from '../../store/syncStore';

const COMPARED_FIELDS = {
  patient: ['name', 'nik', 'dob', 'husbandName', 'address'],
  pregnancy: ['lmp', 'eddOverride', 'gravida', 'para', 'abortus'],
  session: ['date'],
};

function RecordCard({ title, record, otherRecord }) {
  const names = COMPARED_FIELDS[record.recordType].filter((name) => record[name] != null);
  return (
    <Card title={title}>
      <AppText variant="secondary">
        {joinParts(getMemberName(record.createdBy), formatDateTime(record.createdAt))}
      </AppText>
      <DividedList>
        {names.map((name) => {
          const isDifferent = otherRecord?.[name] != null && otherRecord[name] !== record[name];
          return (
            <DetailRow
              key={name}
              label={joinParts(getFieldLabel(name), isDifferent && t('sync.duplicate.differs'))}
              value={formatFieldValue(name, record[name])}
              tone={isDifferent ? 'amber' : undefined}
            />
          );
        })}
      </DividedList>
    </Card>
  );
}

function Duplicate({ item, navigation }) {
  const { record, existingRecord, recordType } = item;

  async function handleMerge() {
    const isConfirmed =
      recordType !== 'patient' ||
      (await confirmIdentity(existingRecord, record, t('sync.duplicate.irreversible')));
    if (!isConfirmed) return;
    const isSaved = await runWithFeedback(
      () => confirmDuplicate(item.id),
      t('sync.duplicate.merged'),
    );
    if (isSaved) navigation.popTo('Sync');
  }

  const correction = getDuplicateCorrection(item);
  const footer = (
    <>
      <Button
        label={t(`sync.duplicate.confirmations.${recordType}`)}
        isDisabled={!existingRecord}
        onPress={handleMerge}
      />
      <Button
        variant="outline"
        label={t(`sync.duplicate.corrections.${correction.name}`)}
        onPress={() => navigation.replace(...correction.route)}
      />
    </>
  );

  return (
    <Screen title={t('sync.duplicate.title')} subtitle={item.patient?.name} footer={footer}>
      <Banner
        icon="content-copy"
        title={t(`sync.duplicate.summaries.${recordType}`)}
        message={t('sync.duplicate.explanation')}
      />
      <RecordCard title={t('sync.thisPhone')} record={record} otherRecord={existingRecord} />
      {existingRecord ? (
        <RecordCard
          title={t('sync.duplicate.existing')}
          record={existingRecord}
          otherRecord={record}
        />
      ) : (
        <Banner tone="amber" message={t('sync.duplicate.notDownloaded')} />
      )}
    </Screen>
  );
}

export const DuplicateScreen = withAttentionItem(Duplicate);

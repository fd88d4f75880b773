import { useState } from 'react';
import { StyleSheet } from 'react-native';

import { AppText } from '../../components/AppText';
import { Button } from '../../components/Button';
import { Card } from '../../components/Card';
import { Column, DividedList } from '../../components/Layout';
import { DetailRow, ListRow } from '../../components/ListRow';
import { COLORS, RADII, SPACING } from '../../constants/theme';
import { groupAmendmentChanges } from '../../domain/amendmentChanges';
import { t } from '../../i18n';
import { formatFieldValue, getFieldLabel } from '../../i18n/clinicalText';
import { formatDateTime, formatTime, joinParts } from '../../i18n/format';
import { getMemberName } from '../../store/members';
import { MaskedRow } from './MaskedRow';

function formatChange({ field, previous, value }) {
  if (previous === null)
    return `${formatFieldValue(field, value)} (${t('sessions.history.added')})`;
  const newText = value === null ? t('sessions.history.removed') : formatFieldValue(field, value);
  return `${formatFieldValue(field, previous)} → ${newText}`;
}

function formatGroupTitle({ observedAt, newbornNumber }) {
  if (observedAt) return t('labour.observation.at', { time: formatTime(observedAt) });
  return newbornNumber && t('labour.newborn.numbered', { number: newbornNumber });
}

function ChangeGroup({ group }) {
  const title = formatGroupTitle(group);
  return (
    <Column style={styles.group}>
      {title && (
        <AppText variant="label" isBold style={styles.groupTitle}>
          {title}
        </AppText>
      )}
      {group.changes.map((change) => (
        <MaskedRow key={change.field} field={change.field}>
          <DetailRow label={getFieldLabel(change.field)} value={formatChange(change)} />
        </MaskedRow>
      ))}
    </Column>
  );
}

function AmendmentEntry({ amendment: { authorId, amendedAt, reason, changes } }) {
  return (
    <Column gap="sm" style={styles.entry}>
      <ListRow
        icon={reason ? 'edit' : 'add'}
        title={getMemberName(authorId)}
        subtitle={formatDateTime(amendedAt)}
      />
      {groupAmendmentChanges(changes).map((group, index) => (
        <ChangeGroup key={index} group={group} />
      ))}
      {reason && <AppText variant="secondary">{`${getFieldLabel('reason')}: ${reason}`}</AppText>}
    </Column>
  );
}

/** Who changed what and when, newest first. A labour's routine entries are shown on request. */
export function HistoryCard({ session }) {
  const [isExpanded, setIsExpanded] = useState(false);
  const amendments = session.amendments.filter(({ reason }) => isExpanded || reason).reverse();
  const hiddenCount = session.amendments.length - amendments.length;
  return (
    <Card title={t('sessions.history.title')}>
      <DividedList>
        {amendments.map((amendment) => (
          <AmendmentEntry key={amendment.id} amendment={amendment} />
        ))}
        <ListRow
          icon="assignment"
          tone="neutral"
          title={getMemberName(session.createdBy)}
          subtitle={joinParts(t('sessions.history.created'), formatDateTime(session.createdAt))}
        />
      </DividedList>
      {hiddenCount > 0 && (
        <Button
          variant="outline"
          label={t('sessions.history.showEntries', { count: hiddenCount })}
          onPress={() => setIsExpanded(true)}
        />
      )}
    </Card>
  );
}

const styles = StyleSheet.create({
  entry: { paddingBottom: SPACING.md },
  group: {
    paddingHorizontal: SPACING.md,
    borderRadius: RADII.input,
    backgroundColor: COLORS.inset,
  },
  groupTitle: { paddingTop: SPACING.sm },
});

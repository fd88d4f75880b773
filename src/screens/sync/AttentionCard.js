import { confirmDiscard } from './confirmDiscard';
import { getCorrectionRoute } from './correctionRoutes';
import { useNavigation } from '@react-navigation/native';

import { Banner } from '../../components/Banner';
import { Button } from '../../components/Button';
import { ButtonRow } from '../../components/ButtonRow';
import { Card } from '../../components/Card';
import { ListRow } from '../../components/ListRow';
import { t } from '../../i18n';
import { runWithFeedback } from '../../store/saveWithFeedback';
import { retryItem } from '../../store/syncStore';
import { formatFieldError, formatRecordName } from './syncText';

const ICONS = { conflict: 'call-split', duplicate: 'content-copy', rejected: 'block' };

function formatDuplicate({ recordType, existingRecord }) {
  const { closedOn, voided, fields } = existingRecord ?? {};
  const hasEnded = closedOn || voided || fields?.disposition;
  return t(hasEnded ? 'sync.duplicate.otherEnded' : `sync.duplicate.summaries.${recordType}`);
}

function describeItem(item) {
  const params = { itemId: item.id };
  if (item.kind === 'conflict') {
    return { message: t('sync.conflict.summary'), route: ['Conflict', params] };
  }
  if (item.kind === 'duplicate') {
    return { message: formatDuplicate(item), route: ['Duplicate', params] };
  }
  return { message: item.errors.map(formatFieldError).join('\n'), route: getCorrectionRoute(item) };
}

/** An operation that the server did not apply, with the ways to resolve it. */
export function AttentionCard({ item }) {
  const navigation = useNavigation();
  const { message, route } = describeItem(item);
  return (
    <Card>
      <ListRow
        icon={ICONS[item.kind]}
        tone="amber"
        title={item.patient?.name ?? t('sync.unknownPatient')}
        subtitle={formatRecordName(item)}
      />
      <Banner tone="amber" title={t(`sync.kinds.${item.kind}`)} message={message} />
      {route && (
        <Button
          variant="outline"
          label={t(`sync.actions.${item.kind}`)}
          onPress={() => navigation.navigate(...route)}
        />
      )}
      {item.kind !== 'conflict' && (
        <ButtonRow>
          <Button
            variant="text"
            label={t('sync.sendAgain')}
            onPress={() => runWithFeedback(() => retryItem(item.id))}
          />
          <Button
            variant="text"
            tone="red"
            label={t('sync.discard.action')}
            onPress={() => confirmDiscard(item)}
          />
        </ButtonRow>
      )}
    </Card>
  );
}

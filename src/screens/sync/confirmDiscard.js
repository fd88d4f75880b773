import { t } from '../../i18n';
import { requestConfirmation } from '../../store/feedbackStore';
import { runWithFeedback } from '../../store/saveWithFeedback';
import { discardItem, listRecordsToDiscard } from '../../store/syncStore';
import { formatChangedFields, formatRecordName } from './syncText';

/** A rejected update includes every later save of its record, so its fields are listed too. */
function listDiscardedNames(item) {
  if (item.action !== 'update') return listRecordsToDiscard(item.id).map(formatRecordName);
  return [`${formatRecordName(item)}: ${formatChangedFields(item.changedFields)}`];
}

/** Names everything that the discard removes, and discards `item` once she confirms. */
export async function confirmDiscard(item) {
  const names = listDiscardedNames(item).map((name) => `• ${name}`);
  const isConfirmed = await requestConfirmation({
    title: t('sync.discard.question'),
    message: [t('sync.discard.message'), ...names].join('\n'),
    confirmLabel: t('sync.discard.action'),
    tone: 'red',
  });
  if (isConfirmed) await runWithFeedback(() => discardItem(item.id), t('sync.discard.done'));
}

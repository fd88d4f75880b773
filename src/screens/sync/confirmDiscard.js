import { t } from '../../i18n';
import { requestConfirmation } from '../../store/feedbackStore';
import { runWithFeedback } from '../../store/saveWithFeedback';
import { discardItem, listRecordsToDiscard } from '../../store/syncStore';
import { formatRecordName } from './syncText';

/** Names every record that the discard removes, and discards `item` once she confirms. */
export async function confirmDiscard(item) {
  const names = listRecordsToDiscard(item.id).map((record) => `• ${formatRecordName(record)}`);
  const isConfirmed = await requestConfirmation({
    title: t('sync.discard.question'),
    message: [t('sync.discard.message'), ...names].join('\n'),
    confirmLabel: t('sync.discard.action'),
    tone: 'red',
  });
  if (isConfirmed) await runWithFeedback(() => discardItem(item.id), t('sync.discard.done'));
}

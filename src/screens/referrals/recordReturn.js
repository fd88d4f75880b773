import { t } from '../../i18n';
import { saveWithUndo } from '../../store/saveWithFeedback';
import { readTimeFollowing } from '../../store/sessionChanges';

/** Records that she returned from `referral` now, and offers undo. */
export function recordReturn(referral) {
  const content = { returnedAt: readTimeFollowing(referral.referredAt) };
  return saveWithUndo([{ record: referral, content }], t('progress.referral.returnSaved'));
}

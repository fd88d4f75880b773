import { findReferralErrors } from '../../domain/validation/referralRules';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import { readClock } from '../../store/clockStore';
import { showSnackbar } from '../../store/feedbackStore';
import { saveWithUndo } from '../../store/saveWithFeedback';

/** Records that she returned from `referral` now, and offers undo. */
export async function recordReturn(referral) {
  const clock = readClock();
  const returnedAt = clock.now.toISOString();
  const [error] = findReferralErrors({ ...referral, returnedAt }, clock);
  if (error) {
    showSnackbar(formatError(error));
    return;
  }
  const changes = [{ record: referral, content: { returnedAt } }];
  await saveWithUndo(changes, t('progress.referral.returnSaved'));
}

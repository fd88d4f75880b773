import { findReferralErrors } from '../../domain/validation/referralRules';
import { t } from '../../i18n';
import { formatError } from '../../i18n/format';
import { readClock } from '../../store/clockStore';
import { showSnackbar } from '../../store/feedbackStore';
import { saveWithFeedback } from '../../store/saveWithFeedback';

/** Records that she returned from `referral` now, and offers undo. */
export async function recordReturn(referral) {
  const clock = readClock();
  const returnedAt = clock.now.toISOString();
  const returnedReferral = { ...referral, returnedAt };
  const [error] = findReferralErrors(returnedReferral, clock);
  if (error) {
    showSnackbar(formatError(error));
    return;
  }
  await saveWithFeedback(
    [{ record: referral, content: { returnedAt } }],
    t('progress.referral.returnSaved'),
    {
      label: t('common.undo'),
      onPress: () =>
        saveWithFeedback([{ record: returnedReferral, content: { returnedAt: null } }]),
    },
  );
}

import { isIdentityDifferent } from '../../domain/registration';
import { t } from '../../i18n';
import { formatDate, joinParts } from '../../i18n/format';
import { requestConfirmation } from '../../store/feedbackStore';

function formatIdentity(label, { name, dob, husbandName, address }) {
  const details = joinParts(
    dob && t('patients.form.knownNik.bornOn', { date: formatDate(dob) }),
    husbandName && t('patients.form.knownNik.husband', { name: husbandName }),
    address,
  );
  return `${label}: ${name ?? ''}\n${details}`;
}

/**
 * Resolves to whether `typedValues` and `storedPatient`, which share a NIK, are one woman. It asks
 * when the name or birth date differs, because a mistyped NIK would mix two women's records.
 */
export async function confirmIdentity(storedPatient, typedValues, consequence) {
  if (!isIdentityDifferent(storedPatient, typedValues)) return true;
  return requestConfirmation({
    title: t('patients.form.knownNik.question'),
    message: [
      formatIdentity(t('patients.form.knownNik.stored'), storedPatient),
      formatIdentity(t('patients.form.knownNik.typed'), typedValues),
      consequence,
    ].join('\n\n'),
    confirmLabel: t('patients.form.knownNik.confirm'),
    cancelLabel: t('patients.form.knownNik.cancel'),
  });
}

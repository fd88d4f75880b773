import { Chip } from '../../components/Chip';
import { t } from '../../i18n';
import { formatFieldValue } from '../../i18n/clinicalText';
import { joinParts } from '../../i18n/format';

const CATEGORY_TONES = { preterm: 'neutral', term: 'green', serotinus: 'red' };

/** The gestational category, or after the pregnancy the postnatal day or the closure. */
export function StageChip({ pregnancy: { closureReason }, assessment }) {
  const { status, category, postnatalDay } = assessment;
  if (status === 'closed') {
    const reason = closureReason && formatFieldValue('closureReason', closureReason);
    return <Chip label={joinParts(t('clinical.statuses.closed'), reason)} />;
  }
  if (status === 'postnatal') {
    return <Chip tone="primary" label={t('clinical.postnatalDay', { day: postnatalDay })} />;
  }
  if (!category) return <Chip label={t('common.gestationalAgeUnknown')} />;
  return <Chip tone={CATEGORY_TONES[category]} label={t(`clinical.categories.${category}`)} />;
}

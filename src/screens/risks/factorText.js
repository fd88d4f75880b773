// Text for an item of `listFactorStates`.
import { normalizeSearchText } from '../../domain/patientSearch';
import { t } from '../../i18n';
import {
  formatMeasurement,
  formatRiskTrigger,
  getRiskGroupLabel,
  getRiskLabel,
  getRiskName,
} from '../../i18n/clinicalText';
import { formatDate, joinParts } from '../../i18n/format';
import { getMemberName } from '../../store/members';

const formatUnbrokenDate = (date) => formatDate(date).replace(/ /g, '\u00a0');

/** The trigger value of an auto factor, or the author of a manual one. */
function formatOrigin(period) {
  return period.trigger
    ? formatRiskTrigger(period)
    : t('risks.markedBy', { name: getMemberName(period.createdBy) });
}

/** "TD 150/95 mmHg · 9 Jan 2027", "Belum diperiksa", or '' for a factor that was never marked. */
export function formatFactorStatus({ state, risk, latest }) {
  if (state === 'not_set') return '';
  if (risk?.source === 'manual') return `${formatOrigin(risk)}\n${formatDate(risk.detectedAt)}`;
  if (risk) return joinParts(formatOrigin(risk), formatUnbrokenDate(risk.detectedAt));
  const hasValue = latest && typeof latest.value !== 'boolean';
  return joinParts(t(`clinical.factorStates.${state}`), hasValue && formatMeasurement(latest));
}

/** "7 Nov 2026 – 9 Jan 2027 · Hb 10,2 g/dL" */
export function formatClearedPeriod(period) {
  const { detectedAt, clearedAt, createdBy, clearedBy } = period;
  return joinParts(
    `${formatDate(detectedAt)} – ${formatDate(clearedAt)}`,
    formatOrigin(period),
    clearedBy &&
      clearedBy !== createdBy &&
      t('risks.clearedBy', { name: getMemberName(clearedBy) }),
  );
}

/** Returns the `factorStates` whose label, short name or group contains each word of `query`. */
export function searchFactors(factorStates, query) {
  const words = normalizeSearchText(query).split(' ');
  return factorStates.filter(({ factor: { code, group } }) => {
    const names = [getRiskLabel(code), getRiskName(code), getRiskGroupLabel(group)];
    const text = normalizeSearchText(names.join(' '));
    return words.every((word) => text.includes(word));
  });
}

// The sections that the letter and the record have in common.
import { findLatestMeasurement, listReadings } from '../../domain/measurements';
import { SENSITIVE_FIELDS } from '../../domain/riskCatalogue';
import { t } from '../../i18n';
import {
  formatFieldValue,
  formatGpa,
  getFieldLabel,
  getShortFieldLabel,
} from '../../i18n/clinicalText';
import { formatDate, formatGestationalAge, formatPhoneNumber, joinParts } from '../../i18n/format';
import { listBirthDetails } from '../../i18n/progressText';
import { formatRisk } from '../../i18n/referralText';
import { renderDetails, renderSection } from './documentLayout';
import { markup } from './markup';

const MAX_NARROW_TEXT_LENGTH = 26;

function describeField(field, value, label = getFieldLabel(field)) {
  return value != null && { label, value: formatFieldValue(field, value) };
}

function formatStatus({ closureReason }, { status, postnatalDay }) {
  if (status === 'postnatal') return t('clinical.postnatalDay', { day: postnatalDay });
  const reason =
    status === 'closed' && closureReason && formatFieldValue('closureReason', closureReason);
  return joinParts(t(`clinical.statuses.${status}`), reason);
}

export function renderIdentity({ patient }, { ageYears }) {
  const details = [
    {
      label: getFieldLabel('name'),
      value: markup`<strong>${patient.name}</strong>`,
      isWide: patient.name.length > MAX_NARROW_TEXT_LENGTH,
    },
    describeField('nik', patient.nik),
    {
      label: getFieldLabel('dob'),
      value: `${formatDate(patient.dob)} (${formatFieldValue('ageYears', ageYears)})`,
    },
    describeField('bloodType', patient.bloodType),
    describeField('husbandName', patient.husbandName),
    describeField('phone', patient.phone && formatPhoneNumber(patient.phone)),
    patient.address && { ...describeField('address', patient.address), isWide: true },
  ];
  return renderSection(t('documents.sections.patient'), renderDetails(details));
}

export function renderPregnancy({ patient, pregnancy }, assessment) {
  const eddField = pregnancy.eddOverride ? 'eddOverride' : 'edd';
  const details = [
    { label: t('documents.gpa'), value: formatGpa(pregnancy) },
    { label: getFieldLabel('status'), value: formatStatus(pregnancy, assessment) },
    describeField('lmp', pregnancy.lmp, getShortFieldLabel('lmp')),
    describeField('edd', assessment.edd, getShortFieldLabel(eddField)),
    !assessment.endedOn && {
      label: getFieldLabel('gaDays'),
      value: formatGestationalAge(assessment.gaDays),
    },
    describeField('heightCm', patient.heightCm),
  ];
  return renderSection(t('documents.sections.pregnancy'), renderDetails(details));
}

export function renderBirth(end, { gaDays }) {
  const title = joinParts(getFieldLabel('outcome'), formatFieldValue('type', end.type));
  return renderSection(title, renderDetails(listBirthDetails(end, gaDays)), { isUnbroken: true });
}

function listScreeningResults({ sessions }) {
  const readings = listReadings(sessions);
  return SENSITIVE_FIELDS.map((field) => {
    const result = findLatestMeasurement(readings, field);
    const value = result
      ? `${formatFieldValue(field, result.value)} (${formatDate(result.measuredAt)})`
      : t('clinical.factorStates.not_assessed');
    return `${getFieldLabel(field)}: ${value}`;
  });
}

/** Without `includesSensitive`, the text is the same whether or not she has a sensitive factor. */
export function renderRisks(episode, { risks, ksprScore, ksprBand }, includesSensitive) {
  const names = risks
    .filter(({ isSensitive }) => includesSensitive || !isSensitive)
    .map(
      (risk, index) =>
        markup`${index > 0 && '; '}<span class="${risk.severity === 'red' && 'red'}">${formatRisk(risk)}</span>`,
    );
  const content = markup`
    <p>${names.length > 0 ? names : t('documents.noFactorListed')}</p>
    <p>${ksprScore !== null && t('clinical.kspr.summary', { score: ksprScore, band: ksprBand })}</p>
    <p>${includesSensitive && listScreeningResults(episode).join('; ')}</p>`;
  return renderSection(t('documents.sections.risks'), content, { isUnbroken: true });
}

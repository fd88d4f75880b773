import { assessEpisode } from '../../domain/assessPregnancy';
import { addDays, toCalendarDate } from '../../domain/calendarDates';
import { findLatestConclusion } from '../../domain/consultations';
import {
  findLatestAuscultation,
  findLatestMeasurement,
  toDisplayValue,
} from '../../domain/measurements';
import { getReferralSnapshot, getReferralStatus } from '../../domain/referrals';
import { createRuleContext } from '../../domain/ruleContext';
import { t } from '../../i18n';
import { formatFieldValue, getFieldLabel } from '../../i18n/clinicalText';
import {
  formatDateTime,
  formatLongDate,
  formatPhoneNumber,
  formatShortDate,
  formatTime,
  joinParts,
} from '../../i18n/format';
import { buildDocument, renderDetails, renderSection } from './documentLayout';
import { markup } from './markup';
import { renderBirth, renderIdentity, renderPregnancy, renderRisks } from './patientSections';

const MATERNAL_FIELDS = ['bpSys', 'pulseBpm', 'temperatureC', 'hbGdl', 'proteinuria', 'oedema'];
const PREGNANCY_FIELDS = [
  'weightKg',
  'muacCm',
  'fundalCm',
  'presentation',
  'fhrBpm',
  'secondFetusFhrBpm',
];
const LABOUR_FIELDS = [
  'dilationCm',
  'contractionCount',
  'contractionDurationSec',
  'descentFifths',
  'membranes',
];
const POSTNATAL_FIELDS = ['uterineTone', 'lochia', 'involution'];

/** The sizes to try, with the lines of variable content and the characters a line that fit A4. */
const FONT_SIZES = [
  { sizePt: 10, lineCount: 14, lineLength: 95 },
  { sizePt: 9, lineCount: 20, lineLength: 105 },
  { sizePt: 8, lineCount: 28, lineLength: 120 },
  { sizePt: 7, lineCount: Infinity, lineLength: 135 },
];
const AVERAGE_RISK_LENGTH = 30;

/** Returns the latest measurement of `field`. "Not heard" replaces an earlier FHR. */
function findFinding(readings, field) {
  return field === 'fhrBpm'
    ? findLatestAuscultation(readings)
    : findLatestMeasurement(readings, field);
}

function findCtgFinding({ ctgConclusions, end }) {
  const latest = findLatestConclusion({ ctgConclusions });
  return (
    latest &&
    !end && { field: 'conclusion', value: latest.conclusion, measuredAt: latest.recordedAt }
  );
}

function listFindings(context) {
  const { readings, end, ongoingLabour } = context;
  const labourReadings = readings.filter(({ session }) => session === ongoingLabour);
  const fields = [...MATERNAL_FIELDS, ...(end ? POSTNATAL_FIELDS : PREGNANCY_FIELDS)];
  return [
    ...fields.map((field) => findFinding(readings, field)),
    ...LABOUR_FIELDS.map((field) => findFinding(labourReadings, field)),
    findCtgFinding(context),
    findFinding(readings, 'dangerSigns'),
  ].filter(Boolean);
}

/** Findings come from different sessions, so each has its date, and its time if it is recent. */
function describeFinding(measurement, { today, timeZone }) {
  const { field, value } = toDisplayValue(measurement);
  const { measuredAt } = measurement;
  const isRecent = toCalendarDate(measuredAt, timeZone) >= addDays(today, -1);
  const time = joinParts(formatShortDate(measuredAt), isRecent && formatTime(measuredAt));
  return {
    label: getFieldLabel(field),
    value: markup`${formatFieldValue(field, value)} <small>(${time})</small>`,
    isWide: field === 'dangerSigns',
  };
}

/** Returns the largest size at which the letter is estimated to fit one page. No text is ever cut. */
function chooseFontSize({ texts, findingCount, riskCount, birthLineCount }) {
  const lengths = texts.flatMap((text) => (text ?? '').split('\n')).map(({ length }) => length);
  const countLines = (lineLength) =>
    [...lengths, riskCount * AVERAGE_RISK_LENGTH].reduce(
      (sum, length) => sum + Math.max(1, Math.ceil(length / lineLength)),
      Math.ceil(findingCount / 2) + birthLineCount,
    );
  return FONT_SIZES.find(({ lineCount, lineLength }) => countLines(lineLength) <= lineCount).sizePt;
}

function renderAddressee({ destination, referredAt, isRefused }) {
  return markup`<section>
    <p>${t('documents.letter.addressee')} <strong>${destination}</strong></p>
    <p>${t('documents.letter.request', { time: formatDateTime(referredAt) })}</p>
    <p class="red">${isRefused && t('documents.letter.refused')}</p>
  </section>`;
}

function renderText(title, text) {
  return renderSection(title, markup`<p class="text">${text ?? t('documents.noneRecorded')}</p>`);
}

function renderSignature({ user, facility }, date) {
  return markup`<div class="signature unbroken">
    <p>${[facility.district, formatLongDate(date)].filter(Boolean).join(', ')}</p>
    <p>${t('documents.letter.signatory')}</p>
    <strong>${user.name}</strong>
    <p>${joinParts(user.strNumber && `STR ${user.strNumber}`, user.phone && formatPhoneNumber(user.phone))}</p>
  </div>`;
}

/**
 * Returns the letter as `{ title, fileName, html }`; `options` are `{ account, clock,
 * includesSensitive }`. An open referral has today's findings, and any other those of its date.
 */
export function buildReferralLetter(currentEpisode, referral, options) {
  const isOpen =
    getReferralStatus(referral, assessEpisode(currentEpisode, options.clock)) === 'open';
  const { episode, clock } = isOpen
    ? { episode: currentEpisode, clock: options.clock }
    : getReferralSnapshot(currentEpisode, referral, options.clock);
  const assessment = assessEpisode(episode, clock);
  const context = createRuleContext(episode, clock);
  const findings = listFindings(context).map((finding) => describeFinding(finding, clock));
  const content = [
    renderAddressee(referral),
    renderIdentity(episode, assessment),
    renderPregnancy(episode, assessment),
    context.end && renderBirth(context.end, assessment),
    renderText(t('documents.sections.reason'), referral.reason),
    renderSection(
      t('documents.sections.findings'),
      findings.length > 0 ? renderDetails(findings) : t('documents.noneRecorded'),
    ),
    renderRisks(episode, assessment, options.includesSensitive),
    renderText(getFieldLabel('treatment'), referral.treatment),
    renderSignature(options.account, clock.today),
  ];
  const fontSizePt = chooseFontSize({
    texts: [referral.destination, referral.reason, referral.treatment, episode.patient.address],
    findingCount: findings.length,
    riskCount: assessment.risks.length,
    birthLineCount: context.end ? 5 + context.end.newborns.length : 0,
  });
  const title = t('documents.letter.title');
  return buildDocument(
    { title, patient: episode.patient, date: clock.today, fontSizePt, content },
    options,
  );
}

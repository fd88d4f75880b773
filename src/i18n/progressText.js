// The words for the results of `computeProgress`, shared by the screen and the PDFs.
import { IRON_TABLET_COUNTS } from '../domain/careSchedule';
import { listThresholdValues } from '../domain/thresholds';
import { formatFieldValue, getFieldLabel } from './clinicalText';
import {
  formatDate,
  formatGestationalAge,
  formatNumber,
  formatShortDate,
  joinParts,
} from './format';
import { t } from './index';
import { formatNewborn, formatNewbornTitle } from './newbornText';

export function getTrendTitle({ code }) {
  return t(`progress.trends.titles.${code}`);
}

function formatEntryValues({ code }, { values }) {
  if (values.length === 0) return '';
  const text = values.map(({ value }) => formatNumber(value)).join(code === 'bp' ? '/' : ' & ');
  if (code !== 'weightGainKg') return formatFieldValue(code, text);
  return formatFieldValue('weightKg', values[0].value > 0 ? `+${text}` : text);
}

/** "150/95 mmHg · tinggi" */
export function formatTrendEntry(trend, entry) {
  const verdict = entry.verdict && t(`progress.trends.verdicts.${entry.verdict}`);
  return joinParts(formatEntryValues(trend, entry), verdict);
}

/** "TD tinggi" */
export function formatTrendFinding({ code, latest }) {
  return `${t(`progress.trends.shortTitles.${code}`)} ${t(`progress.trends.verdicts.${latest.verdict}`)}`;
}

/** "9 Jan 2027 · 32 mgg 4 hr" */
export function formatEntryTime({ axis }, { date, day }) {
  return joinParts(
    formatDate(date),
    axis === 'gestation' && day >= 0 && formatGestationalAge(day),
    axis === 'postnatal' && t('clinical.postnatalDay', { day }),
  );
}

function formatReference({ code, fields, band, bmi }) {
  const limits = fields.flatMap(listThresholdValues).map((limit) => formatNumber(limit));
  if (limits.length === 0 && !band) return null;
  return t(`progress.trends.references.${code}`, {
    limit: limits[0],
    secondLimit: limits[1],
    // Rounded down, because 24.96 shown as 25 would name the wrong category.
    bmi: bmi && formatNumber(Math.floor(bmi * 10) / 10),
  });
}

/** Returns the sentences under a chart: its reference, then what qualifies it. */
export function listTrendNotes(trend) {
  const weight = formatFieldValue('weightKg', trend.baselineKg);
  const notes = trend.notes.map((code) => t(`progress.trends.notes.${code}`, { weight }));
  return [formatReference(trend), ...notes].filter(Boolean);
}

/** The text that a screen reader gives for a chart. */
export function formatTrendSummary(trend) {
  const entries = trend.entries.map(
    (entry) => `${formatEntryTime(trend, entry)}: ${formatTrendEntry(trend, entry)}`,
  );
  return t('progress.trends.summary', { title: getTrendTitle(trend), entries: entries.join('; ') });
}

function formatCheck({ trimester, date, status }) {
  const result = date ? formatShortDate(date) : t(`progress.care.checks.${status}`);
  return t(trimester ? 'progress.care.trimesterCheck' : 'progress.care.firstCheck', {
    trimester,
    result,
  });
}

function formatTrimesterChecks({ checks }) {
  const reachedChecks = checks.filter(({ status }) => status !== 'not_reached');
  return joinParts(...reachedChecks.map(formatCheck));
}

const CARE_DETAIL_FORMATTERS = {
  doctor: formatTrimesterChecks,
  hb: formatTrimesterChecks,
  screening: ({ missingFields }) =>
    missingFields.length === 0
      ? t('progress.care.allTested')
      : t('progress.care.notTested', { tests: missingFields.map(getFieldLabel).join(', ') }),
  tetanus: ({ ttStatus }) =>
    ttStatus ? t('progress.care.tetanusStatus', { ttStatus }) : t('progress.care.tetanusUnknown'),
  iron: ({ status, tabletCount, suppliedUntil }) =>
    joinParts(
      t('progress.care.tabletCount', { tabletCount, target: IRON_TABLET_COUNTS.target }),
      status === 'ongoing' &&
        t('progress.care.suppliedUntil', { date: formatShortDate(suppliedUntil) }),
    ),
};

/** "90 dari 180 tablet · cukup sampai 8 Feb" */
export function formatCareDetail(careItem) {
  return CARE_DETAIL_FORMATTERS[careItem.code](careItem);
}

/** "4 dari 6", or "4 tercatat" when the trimesters are unknown. */
export function formatContactCount(contacts) {
  const key = contacts.trimesters?.length === 0 ? 'recordedCount' : 'creditedCount';
  return t(`progress.contacts.${key}`, contacts);
}

/** "4 Jan – 6 Jan", with no line break inside a date. */
export function formatKfWindow({ startsOn, endsOn }) {
  return [startsOn, endsOn].map((date) => formatShortDate(date).replace(' ', '\u00a0')).join(' – ');
}

/** Returns the birth summary of a pregnancy's `end` at `gaDays` as `[{ label, value, isWide }]`. */
export function listBirthDetails(end, gaDays) {
  const { deliveredAt, endedOn, deliveryMode, deliveryLocation, bloodLossMl, newborns } = end;
  const time = deliveredAt ? { deliveredAt } : { date: endedOn };
  const details = Object.entries({ ...time, gaDays, deliveryMode, deliveryLocation, bloodLossMl })
    .filter(([, value]) => value != null)
    .map(([field, value]) => ({
      label: getFieldLabel(field),
      value: formatFieldValue(field, value),
    }));
  const newbornDetails = newborns.map((newborn, index) => ({
    label: formatNewbornTitle(index, newborns.length),
    value: formatNewborn(newborn),
    isWide: true,
  }));
  return [...details, ...newbornDetails];
}

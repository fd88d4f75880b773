import { assessEpisode } from '../../domain/assessPregnancy';
import { computeProgress } from '../../domain/progress';
import { t } from '../../i18n';
import { joinParts } from '../../i18n/format';
import { formatCareDetail, formatContactCount, formatKfWindow } from '../../i18n/progressText';
import { renderTrendFigures } from './chartFigures';
import { buildDocument, renderDetails, renderSection } from './documentLayout';
import { markup } from './markup';
import { renderBirth, renderIdentity, renderPregnancy, renderRisks } from './patientSections';
import { renderAncSessions, renderLabours, renderPncSessions } from './sessionSections';

const FONT_SIZE_PT = 9;

function renderCare({ contacts, careItems }) {
  const details = [
    { label: t('progress.contacts.title'), value: formatContactCount(contacts) },
    ...careItems.map((item) => ({
      label: t(`progress.care.items.${item.code}`),
      value: formatCareDetail(item),
    })),
  ];
  return renderSection(t('progress.care.title'), renderDetails(details), { isUnbroken: true });
}

function renderKfItems(kfItems) {
  const details = kfItems.map((item) => ({
    label: item.code,
    value: joinParts(formatKfWindow(item), t(`progress.statuses.${item.status}`)),
  }));
  return renderSection(t('progress.kf.title'), renderDetails(details), { isUnbroken: true });
}

function renderTrends(title, trends) {
  const figures = renderTrendFigures(trends);
  const rows = Array.from(
    { length: Math.ceil(figures.length / 2) },
    (_, rowIndex) =>
      markup`<div class="columns unbroken">${figures.slice(2 * rowIndex, 2 * rowIndex + 2)}</div>`,
  );
  return rows.length > 0 && renderSection(title, rows);
}

/** Returns the record as `{ title, fileName, html }`; `options` are those of the referral letter. */
export function buildPregnancyRecord(episode, options) {
  const { clock, includesSensitive } = options;
  const assessment = assessEpisode(episode, clock);
  const progress = computeProgress(episode, clock);
  const { postnatal } = progress;
  const content = [
    renderIdentity(episode, assessment),
    renderPregnancy(episode, assessment),
    renderRisks(episode, assessment, includesSensitive),
    renderCare(progress),
    renderAncSessions(episode, clock, includesSensitive),
    renderTrends(t('documents.sections.pregnancyCharts'), progress.trends),
    renderLabours(episode),
    postnatal && [
      renderBirth(postnatal.end, assessment),
      renderKfItems(postnatal.kfItems),
      renderPncSessions(episode, clock),
      renderTrends(t('documents.sections.postnatalCharts'), postnatal.trends),
    ],
  ];
  const title = t('documents.record.title');
  return buildDocument(
    { title, patient: episode.patient, date: clock.today, fontSizePt: FONT_SIZE_PT, content },
    options,
  );
}

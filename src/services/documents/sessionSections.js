import { toCalendarDate } from '../../domain/calendarDates';
import { getGaDaysAt } from '../../domain/gestation';
import { joinBloodPressure, listValidSessions } from '../../domain/measurements';
import { listObservations } from '../../domain/partograph';
import { SENSITIVE_FIELDS } from '../../domain/riskCatalogue';
import { t } from '../../i18n';
import {
  formatFieldValue,
  formatValueWithoutUnit,
  getFieldUnit,
  getShortFieldLabel,
} from '../../i18n/clinicalText';
import { formatDateTime, joinParts } from '../../i18n/format';
import { renderPartographFigures } from './chartFigures';
import { renderSection, renderTable } from './documentLayout';
import { markup } from './markup';

const ANC_COLUMNS = ['date', 'gaDays', 'bp', 'weightKg', 'fundalCm', 'fhrBpm', 'hbGdl'];
const LABOUR_COLUMNS = ['observedAt', 'dilationCm', 'fhrBpm', 'contractionCount', 'bp'];
const PNC_COLUMNS = ['date', 'pncVisit', 'bp', 'pulseBpm', 'temperatureC'];
/** The pressures are printed together, as `bp`. */
const UNLISTED_FIELDS = ['id', 'bpSys', 'bpDia'];

function formatFindings(values, omittedFields = []) {
  const findings = Object.entries(values)
    .filter(([field, value]) => value != null && !omittedFields.includes(field))
    .map(([field, value]) => `${getShortFieldLabel(field)}: ${formatFieldValue(field, value)}`);
  return joinParts(...findings);
}

/** A row is `{ values, remarks }`. Values without a column share the last cell with the remarks. */
function renderFindingsTable(columns, rows, hiddenFields = []) {
  const headings = columns.map(
    (field) => markup`${getShortFieldLabel(field)}<br><small>${getFieldUnit(field)}</small>`,
  );
  const cells = rows.map(({ values, remarks = [] }) => [
    ...columns.map((field) =>
      formatValueWithoutUnit(field, field === 'bp' ? joinBloodPressure(values) : values[field]),
    ),
    [formatFindings(values, [...columns, ...UNLISTED_FIELDS, ...hiddenFields]), ...remarks]
      .filter(Boolean)
      .join('\n'),
  ]);
  return renderTable([...headings, t('documents.record.otherFindings')], cells);
}

function listRemarks({ notes, amendments }) {
  // An entry that is appended to a labour has no reason and corrects nothing.
  const isAmended = amendments.some(({ reason }) => reason);
  return [formatFindings({ notes }), isAmended && t('documents.record.amended')];
}

function createSessionRow(session, timeZone, gaDays = null) {
  const values = { ...session.fields, date: toCalendarDate(session.date, timeZone), gaDays };
  return { values, remarks: listRemarks(session) };
}

export function renderAncSessions({ pregnancy, sessions }, { timeZone }, includesSensitive) {
  const rows = listValidSessions(sessions, 'ANC').map((session) =>
    createSessionRow(session, timeZone, getGaDaysAt(pregnancy, session.date, timeZone)),
  );
  const hiddenFields = includesSensitive ? [] : SENSITIVE_FIELDS;
  const content =
    rows.length > 0
      ? renderFindingsTable(ANC_COLUMNS, rows, hiddenFields)
      : t('documents.noneRecorded');
  return renderSection(t('documents.sections.anc'), content);
}

function renderLabour(session) {
  const { placentaDeliveredAt, disposition } = session.fields;
  const remarks = [formatFindings({ placentaDeliveredAt, disposition }), ...listRemarks(session)];
  const rows = listObservations(session).map((values) => ({ values }));
  const overview = markup`<p class="text">${remarks.filter(Boolean).join('\n')}</p>${renderPartographFigures(session)}`;
  return [
    renderSection(
      t('documents.sections.labour', { time: formatDateTime(session.date) }),
      overview,
      { isUnbroken: true },
    ),
    rows.length > 0 &&
      renderSection(
        t('documents.sections.observations'),
        renderFindingsTable(LABOUR_COLUMNS, rows),
      ),
  ];
}

export function renderLabours({ sessions }) {
  return listValidSessions(sessions, 'INC').map(renderLabour);
}

export function renderPncSessions({ sessions }, { timeZone }) {
  const rows = listValidSessions(sessions, 'PNC').map((session) =>
    createSessionRow(session, timeZone),
  );
  return (
    rows.length > 0 &&
    renderSection(t('documents.sections.pnc'), renderFindingsTable(PNC_COLUMNS, rows))
  );
}

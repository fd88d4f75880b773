import { getLanguage, t } from '../../i18n';
import { formatDateTime, joinParts } from '../../i18n/format';
import { markup } from './markup';
import { STYLESHEET } from './stylesheet';

const MAX_FILE_STEM_LENGTH = 80;

export function renderSection(title, content, { isUnbroken = false } = {}) {
  return markup`<section class="${isUnbroken && 'unbroken'}"><h2>${title}</h2>${content}</section>`;
}

/** Renders `[{ label, value, isWide }]` in two columns. A falsy item is left out. */
export function renderDetails(details) {
  const rows = details
    .filter(Boolean)
    .map(
      ({ label, value, isWide }) =>
        markup`<div class="${isWide && 'wide'}"><dt>${label}</dt><dd>${value}</dd></div>`,
    );
  return markup`<dl class="columns">${rows}</dl>`;
}

/** The last column wraps and takes the remaining width. */
export function renderTable(headings, rows) {
  const renderRow = (cells) => markup`<tr>${cells.map((cell) => markup`<td>${cell}</td>`)}</tr>`;
  return markup`<table>
    <thead><tr>${headings.map((heading) => markup`<th>${heading}</th>`)}</tr></thead>
    <tbody>${rows.map(renderRow)}</tbody>
  </table>`;
}

/** "Surat-rujukan-Siti-Rahmawati-2027-01-09.pdf", in ASCII so that every receiving app takes it. */
function buildFileName(title, patientName, date) {
  const words = `${title} ${patientName}`
    .normalize('NFD')
    .replace(/[\u0300-\u036f'’]/g, '')
    .slice(0, MAX_FILE_STEM_LENGTH)
    .match(/[A-Za-z0-9]+/g);
  return `${words.join('-')}-${date}.pdf`;
}

/** Returns `{ title, fileName, html }` with `content` under the facility's letterhead. */
export function buildDocument(
  { title, patient, date, fontSizePt, content },
  { account, clock, includesSensitive },
) {
  const { facility, user } = account;
  const origin = t('documents.createdBy', { name: user.name, time: formatDateTime(clock.now) });
  const confidentiality = t(
    includesSensitive ? 'documents.sensitiveIncluded' : 'documents.sensitiveOmitted',
  );
  const page = markup`<!DOCTYPE html>
    <html lang="${getLanguage()}">
      <head>
        <meta charset="utf-8">
        <title>${joinParts(title, patient.name)}</title>
        <style>${STYLESHEET}</style>
      </head>
      <body style="font-size: ${fontSizePt}pt">
        <main>
          <header>
            <div><strong>${facility.name}</strong><p>${facility.district}</p></div>
            <h1>${title}</h1>
          </header>
          ${content}
        </main>
        <footer><small>${joinParts(patient.name, origin)}<br>${confidentiality}</small></footer>
      </body>
    </html>`;
  return { title, fileName: buildFileName(title, patient.name, date), html: page.source };
}

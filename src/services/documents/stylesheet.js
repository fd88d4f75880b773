import { COLORS, TONES } from '../../constants/theme';
import { markup } from './markup';

/** A4 in points. */
export const PAGE = { width: 595, height: 842, margin: 40 };

// System fonts only: a document is made without a connection. The body is a table, so that its
// footer repeats the patient's name on each page.
export const STYLESHEET = markup`
  @page { size: A4; margin: ${PAGE.margin}pt; }
  * { box-sizing: border-box; -webkit-print-color-adjust: exact; print-color-adjust: exact; }
  body { display: table; table-layout: fixed; width: 100%; margin: 0;
    font-family: Roboto, Helvetica, Arial, sans-serif; line-height: 1.35;
    color: ${COLORS.text}; overflow-wrap: anywhere; -webkit-text-size-adjust: none; }
  h1, h2, p, dl, dd, figure { margin: 0; }
  h1 { font-size: 1.7em; }
  h2 { margin-bottom: 0.4em; padding-bottom: 0.15em; border-bottom: 1px solid ${COLORS.divider};
    font-size: 1.05em; color: ${TONES.primary.color}; break-after: avoid; }
  header { display: flex; justify-content: space-between; align-items: flex-end; gap: 2em;
    padding-bottom: 0.6em; border-bottom: 2px solid ${COLORS.text}; }
  header > :last-child { flex: none; text-align: right; }
  header strong { font-size: 1.3em; }
  section { margin-top: 1.1em; }
  footer { display: table-footer-group; break-inside: avoid; }
  footer small { display: block; padding-top: 1.2em; }
  dt, small, th { color: ${COLORS.secondaryText}; }
  small { font-size: 0.85em; font-weight: 400; }
  dl > div { display: flex; gap: 0.8em; padding: 0.1em 0; }
  dt { flex: 0 0 10.5em; }
  dd { flex: 1; font-weight: 500; }
  table { width: 100%; border-collapse: collapse; }
  th, td { padding: 0.3em 0.5em; border-bottom: 1px solid ${COLORS.divider}; text-align: left;
    vertical-align: top; white-space: nowrap; }
  th { background: ${COLORS.inset}; font-size: 0.9em; }
  td:last-child { width: 100%; white-space: pre-line; }
  tr, figure, .unbroken { break-inside: avoid; }
  figure { padding: 0.4em 0; }
  figcaption { display: flex; justify-content: space-between; gap: 1em; font-weight: 700; }
  figure > svg { display: block; width: 100%; height: auto; }
  figure > small { display: block; }
  .columns { display: flex; flex-wrap: wrap; justify-content: space-between; }
  .columns > * { width: 48.5%; }
  .columns > .wide { width: 100%; }
  .text { white-space: pre-line; }
  .legend span { margin-right: 1em; }
  .signature { width: 48.5%; margin: 1.2em 0 0 auto; text-align: center; }
  .signature strong { display: block; margin-top: 3.5em; }
  .red { color: ${TONES.red.color}; font-weight: 700; }
  .amber { color: ${TONES.amber.color}; font-weight: 700; }
  .green { color: ${TONES.green.color}; }
`;

import escapeHtml from 'escape-html';
import type { Stat } from '../../components/ui';
import { PALETTES } from '../../theme';
import type { Cell, SummaryText, Table } from './summaryText';

const { text: ink, muted, brand, outline, border } = PALETTES.light;

// Nothing rests on a background, which printers leave out. Without notes it fits A4 and Letter.
const STYLE = `
  @page { margin: 14mm; }
  html { background: white; color-scheme: only light; }
  body { max-width: 180mm; margin: 0 auto; color: ${ink}; font: 10pt/1.35 Helvetica, Arial, sans-serif; }
  @media screen { body { padding: 16px; } }
  header, .heading { display: flex; flex-wrap: wrap; align-items: baseline; justify-content: space-between; column-gap: 12pt; }
  header { padding-bottom: 4pt; border-bottom: 2pt solid ${brand}; }
  h1 { margin: 0; color: ${brand}; font-size: 20pt; }
  h2 { margin: 14pt 0 2pt; font-size: 12pt; break-after: avoid; }
  p { margin: 4pt 0 0; }
  small { color: ${muted}; font-size: 8.5pt; }
  .stats { display: flex; gap: 8pt; margin-top: 10pt; }
  .stats div { flex: 1; padding: 6pt 10pt; border: 1px solid ${outline}; border-radius: 6pt; }
  .stats b { display: block; font-size: 14pt; }
  table { width: 100%; border-collapse: collapse; table-layout: fixed; }
  th, td { padding: 3pt 4pt 3pt 0; border-bottom: 1px solid ${border}; font-weight: normal; text-align: left; }
  thead th { border-color: ${outline}; color: ${muted}; font-size: 8.5pt; }
  thead th:first-child { width: 26%; }
  .reminder { margin-top: 10pt; font-weight: bold; }
  .note { white-space: pre-wrap; overflow-wrap: anywhere; break-inside: avoid; }
  .note b { display: block; }
`;

/** Every word reaches the page through here, so that it stays text. */
const element = (tag: string, words: string, attributes = '') =>
  `<${tag}${attributes && ` ${attributes}`}>${escapeHtml(words)}</${tag}>`;

const each = <Item>(items: Item[], toHtml: (item: Item) => string) => items.map(toHtml).join('\n');

const statHtml = ({ label, value }: Stat) =>
  `<div>${element('small', label)}${element('b', value)}</div>`;

const cellHtml = ({ value, detail, isBold }: Cell) =>
  `<td>${element(isBold ? 'b' : 'span', value)} ${detail ? element('small', `(${detail})`) : ''}</td>`;

const rowsHtml = ({ labelColumn, columns, rows }: Table) => `<table>
<thead><tr>${each([labelColumn, ...columns], name => element('th', name, 'scope="col"'))}</tr></thead>
${each(rows, row => `<tr>${element('th', row.label, 'scope="row"')}${each(row.cells, cellHtml)}</tr>`)}
</table>`;

function tableHtml(table: Table) {
  const title = element('h2', table.title);
  const footnotes = each(table.footnotes, footnote => `<p>${element('small', footnote)}</p>`);
  if (table.rows.length === 0) {
    return title + footnotes;
  }
  return `<div class="heading">${title}${element('small', table.unit)}</div>${rowsHtml(table)}${footnotes}`;
}

const notesHtml = ({ notesTitle, notes }: SummaryText) =>
  element('h2', notesTitle) +
  each(notes, ({ day, text }) => `<p class="note">${element('b', day)}${element('bdi', text)}</p>`);

/** One printable file that loads nothing and runs nothing. */
export const summaryHtml = (summary: SummaryText): string => `<!doctype html>
<html lang="en">
<head>
<meta charset="utf-8">
<meta name="viewport" content="width=device-width, initial-scale=1">
<meta http-equiv="Content-Security-Policy" content="default-src 'none'; style-src 'unsafe-inline'">
${element('title', summary.title)}
<style>${STYLE}</style>
</head>
<body>
<header>${element('h1', summary.title)}${element('b', summary.range)}</header>
${element('p', summary.origin)}
<div class="stats">${each(summary.stats, statHtml)}</div>
${tableHtml(summary.cycles)}
${tableHtml(summary.symptoms)}
${element('p', summary.reminder, 'class="reminder"')}
${summary.notes.length > 0 ? notesHtml(summary) : ''}
</body>
</html>
`;

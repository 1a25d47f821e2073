import { PALETTES } from '../styles/tokens';
import { planSvg } from './planSvg';

const { text, muted, border, warning } = PALETTES.light;

const STYLE = `
  @page { margin: 15mm; }
  body { margin: 0; color: ${text}; font: 10.5pt -apple-system, Roboto, Helvetica, Arial, sans-serif; }
  h1 { margin: 0; font-size: 18pt; overflow-wrap: anywhere; }
  h2 { margin: 16pt 0 4pt; font-size: 13pt; break-after: avoid; }
  p, th { color: ${muted}; }
  .warning { color: ${warning}; font-weight: bold; }
  table { width: 100%; table-layout: fixed; border-collapse: collapse; }
  tr { break-inside: avoid; }
  th, td { padding: 4pt; border-bottom: 1px solid ${border}; text-align: left; overflow-wrap: anywhere; }
  .numeric { text-align: right; white-space: nowrap; }
  svg { width: 100%; height: auto; max-height: 200mm; }`;

const escaped = (value) => String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);

function tableHtml({ heading, columns, rows }) {
  const total = columns.reduce((sum, { width }) => sum + width, 0);
  const kind = (index) => (columns[index].numeric ? ' class="numeric"' : '');
  const head = columns.map(
    ({ label, width }, index) => `<th${kind(index)} style="width: ${(100 * width) / total}%">${label}</th>`,
  );
  const body = rows.map(
    (row) => `<tr>${row.map((cell, index) => `<td${kind(index)}>${escaped(cell)}</td>`).join('')}</tr>`,
  );
  return `${heading ? `<h2>${escaped(heading)}</h2>` : ''}<table><thead><tr>${head.join('')}</tr></thead><tbody>${body.join('')}</tbody></table>`;
}

/** A report as a document to print. Everything that a person typed is escaped. */
export function reportHtml({ title, subtitle, warnings, tables, plan, footnote }) {
  const body = [
    `<h1>${escaped(title)}</h1><p>${escaped(subtitle)}</p>`,
    ...warnings.map((sentence) => `<p class="warning">${escaped(sentence)}</p>`),
    ...tables.map(tableHtml),
    plan ? planSvg(plan) : '',
    footnote ? `<p>${escaped(footnote)}</p>` : '',
  ];
  return `<!doctype html><html lang="en"><head><meta charset="utf-8"><title>${escaped(title)}</title><style>${STYLE}</style></head>
  <body>${body.join('')}</body></html>`;
}

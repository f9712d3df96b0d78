import { html, renderLiteralText, type HtmlValue, type Markup } from '../../pdf/html';

export interface Column {
  label: string;
  /** The share of the row's width, in percent. */
  width: number;
}

/** One row that no page break splits, unless it is taller than a page. */
export function renderRow(widths: readonly number[], cells: readonly HtmlValue[]): Markup {
  const renderedCells = cells.map((cell, index) => html`<div style="width:${widths[index]}%">${cell}</div>`);
  return html`<div class="row">${renderedCells}</div>`;
}

/** About ten short rows, or one observation with the longest notes. Either is well under a page. */
const MAX_GROUP_MARKUP_LENGTH = 3000;

function groupRows(rows: readonly Markup[]): Markup[][] {
  const groups: Markup[][] = [];
  let markupLength = 0;
  for (const row of rows) {
    markupLength += row.source.length;
    const lastGroup = groups.at(-1);
    if (lastGroup && markupLength <= MAX_GROUP_MARKUP_LENGTH) {
      lastGroup.push(row);
    } else {
      groups.push([row]);
      markupLength = row.source.length;
    }
  }
  return groups;
}

/**
 * Chromium repeats a `thead` on each page. WebKit does not, so there the styles keep each group of rows
 * on one page under its own header. Rows are blocks, because WebKit ignores `break-inside` on a `tr`.
 */
export function renderTable(columns: readonly Column[], rows: readonly (readonly HtmlValue[])[]): Markup {
  const widths = columns.map(({ width }) => width);
  const labels = columns.map(({ label }) => label);
  const header = html`<div class="table-header">${renderRow(widths, labels)}</div>`;
  const renderedGroups = groupRows(rows.map((cells) => renderRow(widths, cells))).map(
    (group) =>
      html`<tr>
        <td><div class="row-group">${header}${group}</div></td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>${header}</th>
      </tr>
    </thead>
    <tbody>
      ${renderedGroups}
    </tbody>
  </table>`;
}

export function renderSectionHeading(title: string, caption?: string): Markup {
  return html`<div class="heading major">
    <div>
      <h2>${title}</h2>
      <span class="muted">${caption}</span>
    </div>
  </div>`;
}

export function renderHeading(title: string, caption?: HtmlValue): Markup {
  return html`<div class="heading">
    <div>
      <h3>${title}</h3>
      <span class="muted">${caption}</span>
    </div>
  </div>`;
}

/** Returns a line of the patient's text after an optional label, or nothing when `text` is blank. */
export function renderTextLine(text: string | null, label?: string): HtmlValue {
  if (!text?.trim()) return null;
  return html`<div>${label && html`<span class="muted">${label}</span> `}${renderLiteralText(text)}</div>`;
}

export function renderStrongText(text: string): Markup {
  return html`<b>${renderLiteralText(text)}</b>`;
}

/** Sets short items of similar length in columns, so that no item is split between lines. */
export function renderInlineList(items: readonly string[]): Markup {
  return html`<div class="inline-list">${items.map((item) => html`<span>${item}</span>`)}</div>`;
}

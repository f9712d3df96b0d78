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

/**
 * Chromium repeats a `thead` on each page. WebKit ignores `break-inside` on a `tr` but honours it on a
 * block, so each table row has one cell that holds the columns as a block.
 */
export function renderTable(columns: readonly Column[], rows: readonly (readonly HtmlValue[])[]): Markup {
  const widths = columns.map(({ width }) => width);
  const labels = columns.map(({ label }) => label);
  const renderedRows = rows.map(
    (cells) =>
      html`<tr>
        <td>${renderRow(widths, cells)}</td>
      </tr>`,
  );
  return html`<table>
    <thead>
      <tr>
        <th>${renderRow(widths, labels)}</th>
      </tr>
    </thead>
    <tbody>
      ${renderedRows}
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

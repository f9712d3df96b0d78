/** Markup that is safe to insert. Only `html` and constant strings of the app create one. */
export class Markup {
  constructor(readonly source: string) {}
}

/** `null`, `undefined` and `false` insert nothing, so that `condition && html` works. */
export type HtmlValue = Markup | string | number | false | null | undefined | readonly HtmlValue[];

const ENTITIES: Record<string, string> = {
  '&': '&amp;',
  '<': '&lt;',
  '>': '&gt;',
  '"': '&quot;',
  "'": '&#39;',
};

function toSource(value: HtmlValue): string {
  if (value instanceof Markup) return value.source;
  if (typeof value === 'string') return value.replace(/[&<>"']/g, (match) => ENTITIES[match] ?? match);
  if (typeof value === 'number') return String(value);
  return value ? value.map(toSource).join('') : '';
}

/** A template tag that escapes each inserted string, for element content and quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Markup {
  // The indentation of the templates would be most of a long document's size.
  const compactLiterals = literals.map((literal) => literal.replace(/\n\s*/g, '\n'));
  return new Markup(compactLiterals.map((literal, index) => literal + toSource(values[index])).join(''));
}

/** Prints the patient's text with its own line breaks and writing direction. */
export function renderLiteralText(text: string): Markup {
  return html`<bdi class="literal">${text.trim()}</bdi>`;
}

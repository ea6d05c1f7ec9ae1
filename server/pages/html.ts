import escapeHtml from 'escape-html';

/** Markup that is safe to embed. Only the `html` tag creates it. */
class Markup {
  constructor(readonly source: string) {}
}

export type Html = Markup;

type HtmlValue = string | number | Html | readonly Html[] | false | null | undefined;

function renderValue(value: HtmlValue): string {
  if (typeof value === 'string') return escapeHtml(value);
  if (typeof value === 'number') return String(value);
  if (value instanceof Markup) return value.source;
  return value ? value.map(renderValue).join('') : '';
}

/** A template tag that escapes every interpolated string, in text and in quoted attributes. */
export function html(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return new Markup(
    literals.reduce((source, literal, index) => source + renderValue(values[index - 1]) + literal),
  );
}

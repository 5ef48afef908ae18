/** Markup that renderHtml produced. Any other value is text, and is escaped. */
export interface Html {
  markup: string;
}

type HtmlValue = string | Html | Html[];

function toMarkup(value: HtmlValue): string {
  if (Array.isArray(value)) return value.map(toMarkup).join('');
  if (typeof value !== 'string') return value.markup;
  return value.replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes each interpolated string. */
export function renderHtml(segments: TemplateStringsArray, ...values: HtmlValue[]): Html {
  return { markup: segments.map((text, index) => text + toMarkup(values[index] ?? '')).join('') };
}

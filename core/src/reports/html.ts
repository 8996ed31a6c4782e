/** Markup that `renderHtml` inserts without escaping. */
export interface Html {
  markup: string;
}

type HtmlValue = Html | readonly Html[] | string | number | false;

function serializeValue(value: HtmlValue): string {
  if (value === false) return '';
  if (typeof value !== 'object') {
    return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
  }
  return 'markup' in value ? value.markup : value.map(serializeValue).join('');
}

/** Template tag that escapes every interpolated string. `false` renders nothing. */
export function renderHtml(literals: TemplateStringsArray, ...values: HtmlValue[]): Html {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? false));
  return { markup: parts.join('') };
}

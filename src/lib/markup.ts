/** HTML that is safe to insert as it is. */
export interface Markup {
  source: string;
}

type MarkupValue = Markup | Markup[] | string | number | null;

function serializeValue(value: MarkupValue): string {
  if (value === null) return '';
  if (Array.isArray(value)) return value.map(serializeValue).join('');
  if (typeof value === 'object') return value.source;
  return String(value).replace(/[&<>"']/g, (character) => `&#${character.charCodeAt(0)};`);
}

/** A template tag that escapes every interpolated string, so user text cannot become an element. */
export function html(literals: TemplateStringsArray, ...values: MarkupValue[]): Markup {
  const parts = literals.map((literal, index) => literal + serializeValue(values[index] ?? null));
  return { source: parts.join('') };
}

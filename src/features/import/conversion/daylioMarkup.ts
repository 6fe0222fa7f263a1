import { sanitizeText } from '@/domain/text';

const LINE_BREAK_TAG = /<br\s*\/?>/gi;
const CLOSING_LINE_BREAK_TAG = /(?:<br>)?<\/br>/gi;
const STYLE_TAG = /<\/?(?:b|i|u|s|strike|strong|em|font|span)(?:\s+[\w-]+="[^"<>]*")*>/gi;
/** An unclosed list matches to the end, or the search would start again at each later <ol>. */
const ORDERED_LIST = /<ol>.*?(<\/ol>|$)/gis;
const LIST_ITEM_TAG = /<li>/gi;
/** A run of block tags is one line break, together with a break that is already beside it. */
const BLOCK_TAGS = /\n?(?:<\/?(?:p|div|ul|ol|li)>\n?)+/gi;
const ENTITY = /&(?:#(\d{1,7})|#x([\da-f]{1,6})|([a-z]+));/gi;
const MAX_CODE_POINT = 0x10ffff;

const NAMED_ENTITIES = new Map([
  ['amp', '&'],
  ['lt', '<'],
  ['gt', '>'],
  ['quot', '"'],
  ['apos', "'"],
  ['nbsp', ' '],
]);

function decodeEntity(entity: string, decimal?: string, hex?: string, name?: string): string {
  if (name) return NAMED_ENTITIES.get(name) ?? entity;
  const codePoint = Number(decimal ?? `0x${hex}`);
  return codePoint <= MAX_CODE_POINT ? String.fromCodePoint(codePoint) : entity;
}

function numberListItems(list: string, closingTag: string): string {
  if (closingTag === '') return list;
  let itemNumber = 0;
  return list.replace(LIST_ITEM_TAG, () => `<p>${(itemNumber += 1)}. `);
}

export function decodeEntities(markup: string): string {
  const text = markup.includes('&') ? sanitizeText(markup.replace(ENTITY, decodeEntity)) : markup;
  return text.trim();
}

export function repairLineBreakTags(markup: string): string {
  return markup.replace(CLOSING_LINE_BREAK_TAG, '<br>');
}

/** Converts the tags and entities that Daylio's editor writes. Other text, such as <3, stays. */
export function convertMarkupToText(markup: string): string {
  if (!markup.includes('<')) return decodeEntities(markup);
  return decodeEntities(
    markup
      .replace(STYLE_TAG, '')
      .replace(LINE_BREAK_TAG, '\n')
      .replace(ORDERED_LIST, numberListItems)
      .replace(LIST_ITEM_TAG, '<p>• ')
      .replace(BLOCK_TAGS, '\n'),
  );
}

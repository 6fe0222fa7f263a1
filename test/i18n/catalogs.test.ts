import { createI18n } from '@/i18n/createI18n';
import { getMessages } from '@/i18n/messages';

const PLURAL_SUFFIX = /_(zero|one|two|few|many|other)$/;

function listMessages(node, prefix = '') {
  return Object.entries(node).flatMap(([name, value]) =>
    typeof value === 'string' ? [[prefix + name, value]] : listMessages(value, `${prefix}${name}.`),
  );
}

const messages = { ar: listMessages(getMessages('ar')), en: listMessages(getMessages('en')) };

function listBaseKeys(language) {
  return new Set(messages[language].map(([key]) => key.replace(PLURAL_SUFFIX, '')));
}

test('English has the same keys as Arabic', () => {
  expect(listBaseKeys('en')).toEqual(listBaseKeys('ar'));
});

test.each([
  ['ar', ['zero', 'one', 'two', 'few', 'many', 'other']],
  ['en', ['one', 'other']],
])('every plural in %s has all of its forms', (language, forms) => {
  const keys = messages[language].map(([key]) => key);
  const expectedKeys = keys
    .filter((key) => PLURAL_SUFFIX.test(key))
    .flatMap((key) => forms.map((form) => key.replace(PLURAL_SUFFIX, `_${form}`)));

  expect(expectedKeys.filter((key) => !keys.includes(key))).toEqual([]);
});

test('no Arabic message has an ASCII digit or a middle dot', () => {
  // The name of the UTF-8 encoding is not a number.
  const offendingMessages = messages.ar.filter(([, text]) =>
    /[\d·]/.test(text.replaceAll('UTF-8', '')),
  );

  expect(offendingMessages).toEqual([]);
});

test.each([
  [1, 'يوم واحد'],
  [2, 'يومان'],
  [3, '٣ أيام'],
  [11, '١١ يومًا'],
  [100, '١٠٠ يوم'],
])('%d days is "%s" in Arabic', (count, expected) => {
  expect(createI18n('ar').t('common.dayCount', { count })).toBe(expected);
});

test('an interpolated string keeps its own digits and markup', () => {
  expect(createI18n('ar').t('tags.edit', { name: '<5 & 6>' })).toBe('تعديل <5 & 6>');
});

test('no message has an Arabic-Indic numeral when the digits are Western', () => {
  const translation = createI18n('ar', 'western').getResourceBundle('ar', 'translation');

  expect(listMessages(translation).filter(([, text]) => /[٠-٬]/.test(text))).toEqual([]);
});

test('Western digits apply to a count', () => {
  expect(createI18n('ar', 'western').t('common.dayCount', { count: 11 })).toBe('11 يومًا');
});

test('Western digits do not apply to interpolated text', () => {
  expect(createI18n('ar', 'western').t('tags.edit', { name: '٥' })).toBe('تعديل ٥');
});

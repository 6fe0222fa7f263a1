import { createI18n } from '@/i18n/createI18n';

test.each([
  [1000, 'other'],
  [1003, 'few'],
  [1825, 'many'],
  [1_000_011, 'many'],
])('the Arabic count %d takes the form "%s"', (count, expectedForm) => {
  const i18n = createI18n('ar');
  const forms = { form_few: 'few', form_many: 'many', form_other: 'other' };
  i18n.addResources('ar', 'plurals', forms);

  expect(i18n.t('form', { ns: 'plurals', count })).toBe(expectedForm);
});

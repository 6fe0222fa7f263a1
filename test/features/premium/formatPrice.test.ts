import { formatPrice } from '@/features/premium/formatPrice';

test.each([
  ['SAR 29.99', 'SAR ٢٩٫٩٩'],
  ['29.99 ر.س.', '٢٩٫٩٩ ر.س.'],
  ['٢٩٫٩٩ ر.س.', '٢٩٫٩٩ ر.س.'],
  ['7,99 €', '٧,٩٩ €'],
  ['Rp 49.000', 'Rp ٤٩٬٠٠٠'],
  ['JOD 5.490', 'JOD ٥٫٤٩٠'],
  ['2.490 د.ك.', '٢٫٤٩٠ د.ك.'],
])('writes %s in Arabic as %s', (storePrice, expectedPrice) => {
  expect(formatPrice(storePrice, 'ar')).toBe(expectedPrice);
});

test('leaves the price unchanged in English', () => {
  expect(formatPrice('$7.99', 'en')).toBe('$7.99');
});

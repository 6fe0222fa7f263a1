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
  expect(formatPrice(storePrice, 'arabicIndic')).toBe(expectedPrice);
});

test.each([
  ['$7.99', '$7.99'],
  ['٢٩٫٩٩ ر.س.', '29.99 ر.س.'],
])('writes %s with Western digits as %s', (storePrice, expectedPrice) => {
  expect(formatPrice(storePrice, 'western')).toBe(expectedPrice);
});

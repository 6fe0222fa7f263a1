import { getRamadanRanges } from '@/domain/insights';

test('during Ramadan, the latest one and its year end today', () => {
  expect(getRamadanRanges('2027-02-12', [])).toEqual({
    latest: { firstDay: '2027-02-08', lastDay: '2027-02-12' },
    previous: { firstDay: '2026-02-18', lastDay: '2026-03-19' },
    year: { firstDay: '2026-06-16', lastDay: '2027-02-12' },
  });
});

test('on the day before Ramadan, the latest one is that of the previous Hijri year', () => {
  expect(getRamadanRanges('2027-02-07', [])).toEqual({
    latest: { firstDay: '2026-02-18', lastDay: '2026-03-19' },
    previous: { firstDay: '2025-03-01', lastDay: '2025-03-29' },
    year: { firstDay: '2025-06-26', lastDay: '2026-06-15' },
  });
});

test('an adjustment moves only the Ramadan that it covers', () => {
  expect(getRamadanRanges('2027-02-12', [{ year: 1448, month: 9, offset: -1 }])).toMatchObject({
    latest: { firstDay: '2027-02-09' },
    previous: { firstDay: '2026-02-18' },
  });
});

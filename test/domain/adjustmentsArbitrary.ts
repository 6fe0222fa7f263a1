import fc from 'fast-check';

import { HIJRI_OFFSETS } from '@/domain/settings';

/** Generates ascending adjustments in the Hijri years 1445 to 1448, often in adjacent months. */
export const adjustmentsArbitrary = fc
  .uniqueArray(fc.record({ monthCount: fc.nat(47), offset: fc.constantFrom(...HIJRI_OFFSETS) }), {
    selector: ({ monthCount }) => monthCount,
    maxLength: 30,
    size: 'max',
  })
  .map((changes) =>
    changes
      .sort((first, second) => first.monthCount - second.monthCount)
      .map(({ monthCount, offset }) => ({
        year: 1445 + Math.floor(monthCount / 12),
        month: (monthCount % 12) + 1,
        offset,
      })),
  );

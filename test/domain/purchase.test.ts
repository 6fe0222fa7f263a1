import { millisecondsInHour } from 'date-fns/constants';

import { getCurrentPurchaseState } from '@/domain/purchase';

test.each([
  ['pending', 24, 'pending'],
  ['pending', 25, 'none'],
  ['owned', 100_000, 'owned'],
])('the state %s is, %i hours after its report, %s', (state, hourCount, expectedState) => {
  const purchase = { productId: 'maknun_premium', state, verifiedAt: 0 };

  expect(getCurrentPurchaseState(purchase, hourCount * millisecondsInHour)).toBe(expectedState);
});

import { Platform } from 'react-native';

import { createPurchases } from '@/platform/purchases';

import { recordReportedError } from './reportedErrors';
import { createFakeAppState } from '../../dev/fakes/appState';
import { createFakeClock } from '../../dev/fakes/clock';
import { createMemoryStorage } from '../../dev/fakes/storage';
import { StoreBilling } from '../../modules/store-billing';

export const storeError = new Error('The store returned an error.');

export function describePlatform(os: 'ios' | 'android', title: string, defineTests: () => void) {
  describe(title, () => {
    let replacedProperty: jest.ReplaceProperty<typeof Platform.OS>;
    beforeEach(() => {
      replacedProperty = jest.replaceProperty(Platform, 'OS', os);
    });
    afterEach(() => replacedProperty.restore());
    defineTests();
  });
}

/** Resets the mocked store to online with no purchase. The test file must mock `expo`. */
export function setUpPurchaseAdapter() {
  const nativeModule = jest.mocked(StoreBilling);
  for (const nativeFunction of Object.values(nativeModule)) nativeFunction.mockReset();
  nativeModule.addListener.mockReturnValue({ remove: jest.fn() });
  nativeModule.acknowledgePurchases.mockResolvedValue(undefined);
  nativeModule.hasValidatedNetwork.mockResolvedValue(true);
  nativeModule.queryEntitlement.mockResolvedValue('absent');

  const storage = createMemoryStorage();
  const appState = createFakeAppState();
  const clock = createFakeClock();
  clock.setTimeZone('UTC');
  const createAdapter = () =>
    createPurchases({ appState, clock, reportError: recordReportedError, secureStorage: storage });
  return { appState, clock, storage, createAdapter, purchases: createAdapter() };
}

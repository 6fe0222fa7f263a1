const deviceModules: Record<string, Record<string, jest.Mock>> = {
  BiometricEnrollment: { getEnrollmentId: jest.fn() },
  DeviceClock: { getUptimeMilliseconds: jest.fn(), getUtcOffsetSeconds: jest.fn() },
  DevicePrivacy: {
    excludeFromBackup: jest.fn(),
    dismissSystemSheets: jest.fn(),
    setFocusBlocked: jest.fn(),
    hideRecentsThumbnail: jest.fn(),
    hidePauseCover: jest.fn(),
    isActivityStopped: jest.fn(() => true),
    addListener: jest.fn(() => ({ remove: jest.fn() })),
  },
  DirectoryBookmark: { pickDirectory: jest.fn(), resolveBookmark: jest.fn() },
  HomeWidget: { writeSnapshots: jest.fn(), deleteSnapshots: jest.fn() },
  StoreBilling: {
    queryPrice: jest.fn(),
    queryEntitlement: jest.fn(),
    launchPurchaseFlow: jest.fn(),
    acknowledgePurchases: jest.fn(),
    syncWithAppStore: jest.fn(),
    hasValidatedNetwork: jest.fn(),
    addListener: jest.fn(),
  },
};

/** A `jest.mock('expo')` factory result in which the Swift and Kotlin of these modules are mocks. */
export function mockExpoModules() {
  const expo = jest.requireActual('expo');
  return {
    ...expo,
    requireNativeModule: (name: string) => deviceModules[name] ?? expo.requireNativeModule(name),
  };
}

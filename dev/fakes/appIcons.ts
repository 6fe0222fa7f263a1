import type { IconId } from '@/domain/settings';

export function createFakeAppIcons() {
  const fake = {
    activeIconId: 'default' as IconId,
    /** iOS shows one system alert per change. */
    systemAlertCount: 0,
    isSupported: () => true,
    async setIcon(iconId: IconId) {
      if (iconId === fake.activeIconId) return;
      fake.activeIconId = iconId;
      fake.systemAlertCount += 1;
    },
  };
  return fake;
}

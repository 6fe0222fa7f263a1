import type { IconId } from '@/domain/settings';

export function createFakeAppIcons() {
  const fake = {
    activeIconId: 'default' as IconId,
    /** iOS shows one system alert per change. */
    systemAlertCount: 0,
    isFailing: false,
    isSupported: () => true,
    getActiveIconId: (): IconId => fake.activeIconId,
    async setIcon(iconId: IconId) {
      if (iconId === fake.activeIconId) return;
      if (fake.isFailing) throw new Error(`The fake launcher refused the icon "${iconId}".`);
      fake.activeIconId = iconId;
      fake.systemAlertCount += 1;
    },
  };
  return fake;
}

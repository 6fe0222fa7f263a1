import type { Direction } from '@/domain/text';

export function createFakeDeviceLocale() {
  const fake = {
    nativeDirection: 'ltr' as Direction,
    regionCode: 'SA',
    uses24HourClock: () => false,
    getRegionCode: () => fake.regionCode,
    getFirstWeekdayIndex: () => 0,
    setNativeDirection(direction: Direction) {
      fake.nativeDirection = direction;
    },
  };
  return fake;
}

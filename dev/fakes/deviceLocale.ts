import type { Direction } from '@/domain/text';

export function createFakeDeviceLocale() {
  const fake = {
    nativeDirection: 'ltr' as Direction,
    uses24HourClock: () => false,
    getFirstWeekdayIndex: () => 0,
    setNativeDirection(direction: Direction) {
      fake.nativeDirection = direction;
    },
  };
  return fake;
}

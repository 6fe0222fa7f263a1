import type { Direction } from '@/domain/text';

export interface DeviceLocale {
  uses24HourClock(): boolean;
  /** Returns 0 for Sunday to 6 for Saturday. */
  getFirstWeekdayIndex(): number;
  /** Stores the direction that native views use from the next launch. */
  setNativeDirection(direction: Direction): void;
}

import type { Direction } from '@/domain/text';

export interface DeviceLocale {
  uses24HourClock(): boolean;
  /** Returns the ISO 3166 code of the phone's region, such as `MA`. */
  getRegionCode(): string | null;
  /** Returns 0 for Sunday to 6 for Saturday. */
  getFirstWeekdayIndex(): number;
  /** Stores the direction that native views use from the next launch. */
  setNativeDirection(direction: Direction): void;
}

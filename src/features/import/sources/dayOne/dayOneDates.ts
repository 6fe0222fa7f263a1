import { minutesInHour } from 'date-fns/constants';
import { parseISO } from 'date-fns/parseISO';

import { MAX_UTC_OFFSET_MINUTES } from '@/domain/exportFormat';
import { createMoment, type Moment } from '@/domain/moment';
import { memoize } from '@/lib/memoize';
import { createZoneOffsetReader } from '@/lib/timeZones';
import type { Clock } from '@/services/clock';

/** The year is below 9000, so that the local day has four digits at any offset. */
const DATE_TIME = /^([1-8]\d{3}-\d\d-\d\d[T ]\d\d:\d\d(?::\d\d(?:\.\d+)?)?) ?(Z|[+-][\d:]{2,5})?$/;
/** Also the name that Apple's platforms give a zone with a fixed offset, such as GMT+0300. */
const NUMERIC_OFFSET = /^(?:GMT|UTC)?([+-])(\d\d?):?([0-5]\d)?$/;

function parseOffsetMinutes(text: string): number | null {
  const [, sign, hours, minutes = '0'] = NUMERIC_OFFSET.exec(text) ?? [];
  const minuteCount = Number(hours) * minutesInHour + Number(minutes);
  if (!sign || minuteCount > MAX_UTC_OFFSET_MINUTES) return null;
  return sign === '+' ? minuteCount : 0 - minuteCount;
}

/**
 * The returned function takes the offset from `timeZone`, else from `creationDate`, else from the
 * phone's zone. It returns null when `creationDate` is not a date.
 */
export function createMomentParser(clock: Clock) {
  const getOffsetReader = memoize(createZoneOffsetReader);

  return (creationDate: string, timeZone: string | undefined): Moment | null => {
    const [, dateTime, writtenOffset = 'Z'] = DATE_TIME.exec(creationDate.trim()) ?? [];
    const timestamp = dateTime ? parseISO(dateTime + writtenOffset).getTime() : NaN;
    if (Number.isNaN(timestamp)) return null;

    const zoneOffsetMinutes = timeZone
      ? (parseOffsetMinutes(timeZone) ?? getOffsetReader(timeZone)?.(timestamp))
      : null;
    return createMoment(
      timestamp,
      zoneOffsetMinutes ??
        parseOffsetMinutes(writtenOffset) ??
        clock.getUtcOffsetMinutes(timestamp),
    );
  };
}

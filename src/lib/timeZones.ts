import { millisecondsInMinute, minutesInDay, minutesInHour } from 'date-fns/constants';

/** `format` is parsed, because Hermes on iOS guesses the types of `formatToParts`. */
const WEEKDAY_AND_TIME = /(Sun|Mon|Tue|Wed|Thu|Fri|Sat)\D*(\d+)\D(\d+)\s*(AM|PM)?/;
const WEEKDAYS = ['Sun', 'Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat'];
const MINUTES_PER_WEEK = WEEKDAYS.length * minutesInDay;
/** The Unix epoch began on a Thursday. */
const EPOCH_MINUTE_OF_WEEK = WEEKDAYS.indexOf('Thu') * minutesInDay;

function createFormatter(timeZone: string): Intl.DateTimeFormat | null {
  try {
    const options = { timeZone, weekday: 'short', hour: 'numeric', minute: 'numeric' } as const;
    return new Intl.DateTimeFormat('en-US', options);
  } catch (error) {
    if (error instanceof RangeError) return null;
    throw error;
  }
}

/** A phone's 24-hour setting can remove the AM and PM. */
function parseMinuteOfWeek(text: string): number {
  const [, weekday, hourText, minuteText, period] = WEEKDAY_AND_TIME.exec(text) ?? [];
  if (!weekday) throw new Error('Intl.DateTimeFormat gave no weekday and time for en-US.');
  const hour = period
    ? (Number(hourText) % 12) + (period === 'PM' ? 12 : 0)
    : Number(hourText) % 24;
  return WEEKDAYS.indexOf(weekday) * minutesInDay + hour * minutesInHour + Number(minuteText);
}

/**
 * Returns a function that gives the UTC offset of the IANA zone `timeZone` at an instant, in minutes
 * east of Greenwich, or null when the platform does not know the zone. Keep one per zone: on
 * Android, creating a formatter scans every zone id.
 */
export function createZoneOffsetReader(timeZone: string): ((timestamp: number) => number) | null {
  const formatter = createFormatter(timeZone);
  if (!formatter) return null;
  return (timestamp) => {
    const utcMinute = Math.floor(timestamp / millisecondsInMinute) + EPOCH_MINUTE_OF_WEEK;
    const difference = parseMinuteOfWeek(formatter.format(timestamp)) - utcMinute;
    // An offset is far below half a week, so it is the distance to the nearest whole week.
    return difference - Math.round(difference / MINUTES_PER_WEEK) * MINUTES_PER_WEEK;
  };
}

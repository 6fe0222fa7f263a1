function createOffsetFormatter(timeZone?: string) {
  return new Intl.DateTimeFormat('en-US', { timeZone, timeZoneName: 'longOffset' });
}

/** Runs with `Date.now()`, so Jest's fake timers advance it. */
export function createFakeClock() {
  let offsetFormatter = createOffsetFormatter();
  let wallClockShift = 0;
  let uptimeShift = 0;

  return {
    getTimestamp: () => Date.now() + wallClockShift,
    getUptimeMilliseconds: () => Date.now() + uptimeShift,
    getUtcOffsetMinutes(timestamp: number) {
      const text = offsetFormatter.format(timestamp);
      const [, sign, hours = 0, minutes = 0] = /GMT([+-])(\d\d):(\d\d)/.exec(text) ?? [];
      return (sign === '-' ? -1 : 1) * (Number(hours) * 60 + Number(minutes));
    },

    /** The user changes the wall clock; the uptime clock does not move. */
    setDateTime(isoDateTime: string) {
      wallClockShift = Date.parse(isoDateTime) - Date.now();
    },
    setTimeZone(timeZone: string) {
      offsetFormatter = createOffsetFormatter(timeZone);
    },
    /** Time passes while the device sleeps: both clocks move and no timer fires. */
    sleep(milliseconds: number) {
      wallClockShift += milliseconds;
      uptimeShift += milliseconds;
    },
    reboot() {
      uptimeShift = -Date.now();
    },
  };
}

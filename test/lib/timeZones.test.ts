import { createZoneOffsetReader } from '@/lib/timeZones';

test.each([
  ['Europe/Dublin', '2024-04-16T23:00:00Z', 60],
  ['Europe/Dublin', '2024-03-31T00:59:59Z', 0],
  ['Europe/Dublin', '2024-03-31T01:00:00Z', 60],
  ['Asia/Kathmandu', '2024-01-06T18:15:00Z', 345],
  ['America/St_Johns', '2024-01-07T01:00:00Z', -210],
  ['Pacific/Kiritimati', '2024-01-06T22:00:00Z', 840],
  ['Pacific/Honolulu', '2024-01-07T00:00:00Z', -600],
  ['Europe/London', '1951-10-17T10:18:42Z', 60],
])('%s at %s is %i minutes east', (timeZone, instant, expectedMinutes) => {
  expect(createZoneOffsetReader(timeZone)(Date.parse(instant))).toBe(expectedMinutes);
});

test('an unknown zone has no reader', () => {
  expect(createZoneOffsetReader('Mars/Olympus')).toBeNull();
});

test.each(['Sun 00:30', 'Sun, 24:30', 'Sun 12:30\u202fAM'])('reads the format %j', (text) => {
  const format = jest.spyOn(Intl.DateTimeFormat.prototype, 'format', 'get');
  format.mockReturnValue(() => text);

  const offsetMinutes = createZoneOffsetReader('Asia/Riyadh')(Date.parse('2024-01-06T21:30:00Z'));

  format.mockRestore();
  expect(offsetMinutes).toBe(180);
});

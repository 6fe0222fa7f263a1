// Removes the APIs that Node has and Hermes lacks, so that a test fails where a phone would.

for (const name of [
  'PluralRules',
  'RelativeTimeFormat',
  'Segmenter',
  'ListFormat',
  'DisplayNames',
]) {
  Reflect.deleteProperty(Intl, name);
}
Reflect.deleteProperty(Array.prototype, 'toSorted');
Reflect.deleteProperty(Object, 'groupBy');
Reflect.deleteProperty(Intl.NumberFormat.prototype, 'formatToParts');

Intl.DateTimeFormat = new Proxy(Intl.DateTimeFormat, {
  construct(DateTimeFormat, [locales, options]) {
    if (options?.calendar?.includes('-')) {
      throw new RangeError(`Hermes on Android rejects the calendar option "${options.calendar}".`);
    }
    return new DateTimeFormat(locales, options);
  },
});

export {};

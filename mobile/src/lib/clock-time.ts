type Moment = string | number;

// Building a formatter is slow, and a report formats a time for every slot.
const formatters = new Map<string, Intl.DateTimeFormat>();

function formatter(locale: string | undefined, options: Intl.DateTimeFormatOptions) {
  const key = JSON.stringify([locale, options]);
  const made = formatters.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formatters.set(key, made);
  return made;
}

/** `12:45`, on the kitchen's clock and in the reader's style. */
export function clockTime(at: Moment, timeZone: string): string {
  return formatter(undefined, { timeZone, hour: 'numeric', minute: '2-digit' }).format(
    new Date(at),
  );
}

/** `2027-01-06 12:45` on the kitchen's clock, which every spreadsheet reads as a time. */
export function plainDateTime(at: Moment, timeZone: string): string {
  const two = '2-digit';
  const fields = { year: 'numeric', month: two, day: two, hour: two, minute: two } as const;
  const parts = formatter('en-US', { timeZone, hourCycle: 'h23', ...fields }).formatToParts(
    new Date(at),
  );
  const { year, month, day, hour, minute } = Object.fromEntries(
    parts.map(({ type, value }) => [type, value]),
  );
  return `${year}-${month}-${day} ${hour}:${minute}`;
}

/** `Wed, 6 Jan 2027`. A business date has no zone, so the device's must not shift it. */
export function dateInWords(businessDate: string): string {
  const fields = { weekday: 'short', day: 'numeric', month: 'short', year: 'numeric' } as const;
  return formatter(undefined, { timeZone: 'UTC', ...fields }).format(new Date(businessDate));
}

export function minutesSince(instant: string, now: number): number {
  return Math.max(0, Math.floor((now - Date.parse(instant)) / 60_000));
}

const formatters = new Map<string, Intl.DateTimeFormat>();

/** `12:41`, on the kitchen's clock. */
export function clockTime(instant: string, timeZone: string): string {
  const formatter =
    formatters.get(timeZone) ??
    new Intl.DateTimeFormat(undefined, { hour: 'numeric', minute: '2-digit', timeZone });
  formatters.set(timeZone, formatter);
  return formatter.format(Date.parse(instant));
}

export function minutesSince(instant: string, now: number): number {
  return Math.max(0, Math.floor((now - Date.parse(instant)) / 60_000));
}

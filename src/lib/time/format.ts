import type { Moment } from './minute';

type Zone = Omit<Moment, 'now'>;

const formats = new Map<string, Intl.DateTimeFormat>();

// Building a formatter costs far more than using one.
export function formatInstant(instant: number, locale: string, options: Intl.DateTimeFormatOptions): string {
  const key = locale + JSON.stringify(options);
  const format = formats.get(key) ?? new Intl.DateTimeFormat(locale, options);
  formats.set(key, format);
  return format.format(instant);
}

/** The system's 12- or 24-hour setting, which overrides the locale's habit. */
export function hourCycleOf({ hour12 }: Zone): 'h12' | 'h23' | undefined {
  return hour12 === undefined ? undefined : hour12 ? 'h12' : 'h23';
}

export function formatTime(instant: number, locale: string, zone: Zone, timeStyle: 'short' | 'medium' = 'short'): string {
  const { timeZone } = zone;
  const hourCycle = hourCycleOf(zone);
  if (!hourCycle)
    return formatInstant(instant, locale, { timeZone, timeStyle });
  // Hermes ignores `hourCycle` beside `timeStyle`, so the parts are asked for one by one.
  const hour = hourCycle === 'h23' ? '2-digit' : 'numeric';
  const seconds = timeStyle === 'medium' ? { second: '2-digit' } as const : {};
  return formatInstant(instant, locale, { timeZone, hourCycle, hour, minute: '2-digit', ...seconds });
}

/** Minutes since midnight on the wall clock. */
export function minuteOfDay(instant: number, { timeZone }: Zone): number {
  const [hours = 0, minutes = 0] = formatTime(instant, 'en-GB', { timeZone, hour12: false }).split(':').map(Number);
  return hours * 60 + minutes;
}

/** A calendar date, YYYY-MM-DD. Such strings sort in date order. */
export type Day = string;

export const DAY_MS = 86_400_000;

export const addDays = (day: Day, days: number): Day =>
  new Date(Date.parse(day) + days * DAY_MS).toISOString().slice(0, 10);

export const DAY_MINUTES = 1440;

/** An instant, ISO 8601 in UTC, so many minutes after another. */
export const addMinutes = (instant: string | Date, minutes: number) =>
  new Date(new Date(instant).getTime() + minutes * 60_000).toISOString();

/** A date inside a sentence, such as "Mar 4, 2027". */
export const spellDay = (day: Day) =>
  new Date(day).toLocaleDateString('en-US', { year: 'numeric', month: 'short', day: 'numeric', timeZone: 'UTC' });

export const daysBetween = (from: Day, to: Day) => (Date.parse(to) - Date.parse(from)) / DAY_MS;

export const isWeekend = (day: Day) => [0, 6].includes(new Date(day).getUTCDay());

const calendars = new Map<string, Intl.DateTimeFormat>();

/** The date on the wall in `timeZone` at `instant`. Throws on an unknown zone. */
export function dayIn(timeZone: string, instant: Date): Day {
  const calendar =
    calendars.get(timeZone) ??
    new Intl.DateTimeFormat('en-US', { timeZone, year: 'numeric', month: '2-digit', day: '2-digit' });
  calendars.set(timeZone, calendar);
  const [month, day, year] = calendar.format(instant).split('/');
  return `${year}-${month}-${day}`;
}

/** The date and time on the wall in `timeZone` at `instant`, as YYYY-MM-DDThh:mm:ss. */
export const wallTimeIn = (timeZone: string, instant: Date) =>
  `${dayIn(timeZone, instant)}T${instant.toLocaleTimeString('en-GB', { timeZone, hourCycle: 'h23' })}`;

export function isTimeZone(timeZone: string) {
  try {
    new Intl.DateTimeFormat('en-US', { timeZone });
    return true;
  } catch {
    return false;
  }
}

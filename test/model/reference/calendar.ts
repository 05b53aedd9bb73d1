/** Every date that a sequence can reach. A `dayIndex` is an index into it. */
export const DATES = Array.from({length: 450}, (_, dayIndex) =>
  new Date(Date.UTC(2027, 7, 1 + dayIndex)).toISOString().slice(0, 10),
);

export const TIME_ZONES = [
  'America/New_York',
  'America/Santiago',
  'Asia/Kathmandu',
  'Australia/Lord_Howe',
  'Pacific/Kiritimati',
  'Pacific/Pago_Pago',
];

/** The sv-SE locale writes "2028-02-29 13:05:00". */
const FORMATTERS = Object.fromEntries(
  TIME_ZONES.map(timeZone => [
    timeZone,
    new Intl.DateTimeFormat('sv-SE', {
      timeZone,
      dateStyle: 'short',
      timeStyle: 'medium',
    }),
  ]),
);

export interface ReferenceClock {
  nowMs: number;
  timeZone: string;
}

/** 0 is Sunday, which is also the weekday of DATES[0]. */
export function getWeekday(dayIndex: number): number {
  return dayIndex % 7;
}

export function listDayIndexes(month: string): number[] {
  const firstIndex = DATES.indexOf(`${month}-01`);
  return DATES.slice(firstIndex, firstIndex + 31)
    .filter(date => date.startsWith(month))
    .map((_, offset) => firstIndex + offset);
}

/** Converts HH:MM or HH:MM:SS to milliseconds since midnight. */
export function parseTime(time: string): number {
  const [hours, minutes, seconds = 0] = time.split(':').map(Number);
  return ((hours * 60 + minutes) * 60 + seconds) * 1000;
}

export function readClock({nowMs, timeZone}: ReferenceClock) {
  const [date, time] = FORMATTERS[timeZone].format(nowMs).split(' ');
  return {
    todayIndex: DATES.indexOf(date),
    msOfDay: parseTime(time) + (nowMs % 1000),
  };
}

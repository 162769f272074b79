import dayjs, {type Dayjs} from 'dayjs';
import type {TimeRange} from '@/entities/order/api/earningsQueries';

export const EARNINGS_PERIODS = ['today', 'week', 'month'] as const;
/** The Egyptian week starts on Saturday. */
export const WEEKDAYS = [
  'saturday',
  'sunday',
  'monday',
  'tuesday',
  'wednesday',
  'thursday',
  'friday',
] as const;

export type EarningsPeriod = (typeof EARNINGS_PERIODS)[number];

function getCalendarRange(time: Dayjs, unit: 'day' | 'month'): TimeRange {
  return {
    startMs: time.startOf(unit).valueOf(),
    endMs: time.add(1, unit).startOf(unit).valueOf(),
  };
}

/** The index in WEEKDAYS of the day that contains `timeMs`. */
function getWeekdayIndex(timeMs: number): number {
  return (dayjs(timeMs).day() + 1) % WEEKDAYS.length;
}

/** One range for each day from Saturday to the day that contains `timeMs`, in the device's time zone. */
export function getElapsedWeekdayRanges(timeMs: number): TimeRange[] {
  const todayIndex = getWeekdayIndex(timeMs);
  return Array.from({length: todayIndex + 1}, (_, index) =>
    getCalendarRange(dayjs(timeMs).subtract(todayIndex - index, 'day'), 'day'),
  );
}

export function getMonthRange(timeMs: number): TimeRange {
  return getCalendarRange(dayjs(timeMs), 'month');
}

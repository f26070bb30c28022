import { addDays } from "date-fns/addDays";
import { formatISO } from "date-fns/formatISO";
import { parseISO } from "date-fns/parseISO";
import { startOfWeek } from "date-fns/startOfWeek";

/** 0 is Sunday. */
export const WEEK_START_DAYS = [0, 1, 2, 3, 4, 5, 6] as const;
export const DAYS_PER_WEEK = 7;

export type WeekStartDay = (typeof WEEK_START_DAYS)[number];

/** Returns the local calendar date of `time` as `yyyy-MM-dd`. */
export function formatCalendarDate(time: Date | string): string {
  return formatISO(time, { representation: "date" });
}

/** Returns local midnight of `calendarDate` as an ISO time in UTC. `new Date(calendarDate)` would parse it as UTC. */
export function getStartTimeOfDate(calendarDate: string): string {
  return parseISO(calendarDate).toISOString();
}

export function addCalendarDays(calendarDate: string, dayCount: number): string {
  return formatCalendarDate(addDays(parseISO(calendarDate), dayCount));
}

export function getWeekStart(calendarDate: string, weekStartDay: WeekStartDay): string {
  return formatCalendarDate(startOfWeek(parseISO(calendarDate), { weekStartsOn: weekStartDay }));
}

export function getNextWeekStart(calendarDate: string, weekStartDay: WeekStartDay): string {
  return addCalendarDays(getWeekStart(calendarDate, weekStartDay), DAYS_PER_WEEK);
}

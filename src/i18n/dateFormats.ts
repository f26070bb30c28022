import { addDays } from "date-fns/addDays";
import { differenceInMinutes } from "date-fns/differenceInMinutes";
import { format } from "date-fns/format";
import { formatDistanceStrict } from "date-fns/formatDistanceStrict";
import { isSameMonth } from "date-fns/isSameMonth";
import { enGB } from "date-fns/locale/en-GB";
import { ja } from "date-fns/locale/ja";
import { parseISO } from "date-fns/parseISO";
import { setDay } from "date-fns/setDay";

import type { Language } from "./createI18n";

/** A `Date`, an ISO 8601 timestamp, or a `yyyy-MM-dd` calendar date in the local time zone. */
type DateInput = Date | string;

export interface DateFormats {
  /** "Tuesday, 12 January" */
  formatDayHeading: (date: DateInput) => string;
  /** "8 Jan 2027" */
  formatDate: (date: DateInput) => string;
  /** "8 Jan 2027, 14:05" */
  formatDateTime: (date: DateInput) => string;
  /** "18–24 January" */
  formatWeekRange: (weekStart: DateInput) => string;
  /** "Sunday" for `dayIndex` 0. */
  formatWeekday: (dayIndex: number) => string;
  /** "5 minutes ago", or "just now" unless `date` is at least a minute before `now`. */
  formatRelativeTime: (date: DateInput, now: DateInput) => string;
}

const CONVENTIONS_BY_LANGUAGE = {
  en: {
    locale: enGB,
    dayHeading: "EEEE, d MMMM",
    date: "d MMM yyyy",
    dateTime: "d MMM yyyy, HH:mm",
    rangeInMonth: { start: "d", separator: "–", end: "d MMMM" },
    rangeAcrossMonths: { start: "d MMMM", separator: " – ", end: "d MMMM" },
    justNow: "just now",
  },
  ja: {
    locale: ja,
    dayHeading: "M月d日 EEEE",
    date: "yyyy年M月d日",
    dateTime: "yyyy年M月d日 H:mm",
    rangeInMonth: { start: "M月d日", separator: "〜", end: "d日" },
    rangeAcrossMonths: { start: "M月d日", separator: "〜", end: "M月d日" },
    justNow: "たった今",
  },
};

/** Unlike `new Date`, `parseISO` reads a date without a time as local midnight. */
function parseDateInput(date: DateInput): Date {
  return typeof date === "string" ? parseISO(date) : date;
}

export function createDateFormats(language: Language): DateFormats {
  const { locale, ...conventions } = CONVENTIONS_BY_LANGUAGE[language];
  const applyPattern = (date: DateInput, pattern: string): string => format(parseDateInput(date), pattern, { locale });

  return {
    formatDayHeading: (date) => applyPattern(date, conventions.dayHeading),
    formatDate: (date) => applyPattern(date, conventions.date),
    formatDateTime: (date) => applyPattern(date, conventions.dateTime),
    formatWeekday: (dayIndex) => applyPattern(setDay(0, dayIndex), "EEEE"),
    formatWeekRange: (weekStart) => {
      const firstDay = parseDateInput(weekStart);
      const lastDay = addDays(firstDay, 6);
      const range = isSameMonth(firstDay, lastDay) ? conventions.rangeInMonth : conventions.rangeAcrossMonths;
      return applyPattern(firstDay, range.start) + range.separator + applyPattern(lastDay, range.end);
    },
    formatRelativeTime: (date, now) => {
      const pastTime = parseDateInput(date);
      const currentTime = parseDateInput(now);
      return differenceInMinutes(currentTime, pastTime) < 1
        ? conventions.justNow
        : formatDistanceStrict(pastTime, currentTime, { locale, addSuffix: true, roundingMethod: "floor" });
    },
  };
}

import { lightFormat } from 'date-fns/lightFormat';
import { parseISO } from 'date-fns/parseISO';

import type { CalendarDate } from './types';

export function toCalendarDate(date: Date): CalendarDate {
  return lightFormat(date, 'yyyy-MM-dd');
}

/** The start of `calendarDate` in the local time zone. */
export function parseCalendarDate(calendarDate: CalendarDate): Date {
  return parseISO(calendarDate);
}

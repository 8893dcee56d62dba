/**
 * A visit's date is a calendar date, `YYYY-MM-DD`. It is never converted to or from UTC, which
 * would move it by a day in some time zones.
 */
import moment from 'moment';

const CALENDAR_DATE_FORMAT = 'YYYY-MM-DD';
const MAX_DAYS_AHEAD = 366;

/** The day on which `date` falls in the phone's time zone. */
export function toCalendarDate(date: Date): string {
  return moment(date).format(CALENDAR_DATE_FORMAT);
}

/** Local noon of `calendarDate`. Midnight does not exist in the Azores when summer time starts. */
export function toLocalDate(calendarDate: string): Date {
  return moment(calendarDate, CALENDAR_DATE_FORMAT).hour(12).toDate();
}

export function getCalendarDateFromToday(dayCount: number): string {
  return moment().add(dayCount, 'days').format(CALENDAR_DATE_FORMAT);
}

/** The first and last dates on which a visit can take place. */
export function getVisitDateRange(): { minDate: string; maxDate: string } {
  return {
    minDate: getCalendarDateFromToday(0),
    maxDate: getCalendarDateFromToday(MAX_DAYS_AHEAD),
  };
}

/** Returns the error code with which the server would refuse `calendarDate`, if any. */
export function validateVisitDate(
  calendarDate: string,
): 'visit_date_in_past' | 'visit_date_too_far' | undefined {
  const { minDate, maxDate } = getVisitDateRange();
  if (calendarDate < minDate) return 'visit_date_in_past';
  return calendarDate > maxDate ? 'visit_date_too_far' : undefined;
}

/** Tells the server which day it is on the phone. */
export function getUtcOffsetMinutes(): number {
  return moment().utcOffset();
}

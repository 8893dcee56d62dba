import { toLocalDate } from '@/domain/visitDates';
import { useFormat } from '@/i18n/useFormat';

/** Returns the function that writes a calendar date as "Monday, 1 March 2027". */
export function useVisitDateFormat(): (calendarDate: string) => string {
  const { formatDate } = useFormat();
  return (calendarDate) => {
    const text = formatDate(toLocalDate(calendarDate), 'dddd, LL');
    return text.charAt(0).toUpperCase() + text.slice(1);
  };
}

import { useTranslation } from 'react-i18next';

import { validateVisitDate } from '@/domain/visitDates';
import { MAX_VISIT_NOTE_LENGTH, validateVisitNote } from '@/domain/visits';
import { useErrorMessage } from '@/i18n/useErrorMessage';
import { useFormat } from '@/i18n/useFormat';
import { getErrorCode } from '@/store/api/errors';

const VISIT_ERROR_CODES = [
  'visit_date_in_past',
  'visit_date_too_far',
  'visit_note_too_long',
  'visit_finished',
  'visit_not_found',
] as const;

interface VisitErrors {
  getDateError(calendarDate: string): string | undefined;
  getNoteError(note: string): string | undefined;
  getRequestError(error: unknown): string;
}

/** The same messages for a rule, whether the phone or the server applied it. */
export function useVisitErrors(): VisitErrors {
  const { t } = useTranslation();
  const { formatNumber } = useFormat();
  const getGeneralMessage = useErrorMessage();
  const translateCode = (code?: (typeof VISIT_ERROR_CODES)[number]): string | undefined =>
    code &&
    t(`representative.visits.errors.${code}`, { limit: formatNumber(MAX_VISIT_NOTE_LENGTH) });

  return {
    getDateError: (calendarDate) => translateCode(validateVisitDate(calendarDate)),
    getNoteError: (note) => translateCode(validateVisitNote(note)),
    getRequestError: (error) =>
      translateCode(VISIT_ERROR_CODES.find((code) => code === getErrorCode(error))) ??
      getGeneralMessage(error),
  };
}

import { useTranslation } from 'react-i18next';

import { getErrorCode } from '@/store/api/errors';

const GENERAL_CODES = ['network_error', 'rate_limited', 'unauthorized', 'invalid_request'] as const;

/** Translates the failures that any request can have. A feature handles its own codes first. */
export function useErrorMessage(): (error: unknown) => string {
  const { t } = useTranslation();
  return (error) => {
    const code = GENERAL_CODES.find((generalCode) => generalCode === getErrorCode(error));
    return t(`common.errors.${code ?? 'unknown_error'}`);
  };
}

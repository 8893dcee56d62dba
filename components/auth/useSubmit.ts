import { useFormState, type FieldValues, type Path, type UseFormReturn } from 'react-hook-form';

import { useErrorMessage } from '@/i18n/useErrorMessage';
import { getErrorCode } from '@/store/api/errors';

/** By the server's error code. Without `field`, the message belongs to the whole form. */
type Refusals<Values> = Record<string, { field?: Path<Values>; message: string }>;

export interface Submission {
  submit: () => void;
  isSubmitting: boolean;
  isSuccessful: boolean;
  errorMessage: string | undefined;
}

/** Validates `form`, calls `send`, and turns a rejection into a message beside its cause. */
export function useSubmit<Values extends FieldValues>(
  form: UseFormReturn<Values>,
  send: (values: Values) => Promise<unknown>,
  refusals: Refusals<Values> = {},
): Submission {
  const getErrorMessage = useErrorMessage();
  const { isSubmitting, isSubmitSuccessful, errors } = useFormState({ control: form.control });

  async function sendValues(values: Values): Promise<void> {
    try {
      await send(values);
    } catch (error) {
      const refusal = refusals[getErrorCode(error)];
      const message = refusal?.message ?? getErrorMessage(error);
      form.setError(refusal?.field ?? 'root', { message }, { shouldFocus: true });
    }
  }

  return {
    submit: () => {
      if (!isSubmitting) void form.handleSubmit(sendValues)();
    },
    isSubmitting,
    isSuccessful: isSubmitSuccessful,
    errorMessage: errors.root?.message,
  };
}

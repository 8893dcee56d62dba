import type { ReactElement } from 'react';

import { Button, type ButtonProps } from '../common/Button';
import { Notice } from '../common/Notice';

import type { Submission } from './useSubmit';

interface SubmitButtonProps extends Pick<ButtonProps, 'label' | 'variant'> {
  submission: Submission;
}

/** A form's main button, under the failure of the last attempt. */
export function SubmitButton({ submission, ...buttonProps }: SubmitButtonProps): ReactElement {
  const { submit, isSubmitting, errorMessage } = submission;
  return (
    <>
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button {...buttonProps} isLoading={isSubmitting} onPress={submit} />
    </>
  );
}

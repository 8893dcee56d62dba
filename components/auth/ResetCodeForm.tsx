import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { isResetCode } from '@/domain/credentials';
import { useAppDispatch } from '@/store/hooks';
import { resetPassword } from '@/store/session/sessionThunks';

import { Button } from '../common/Button';
import { FormTextField } from '../common/FormTextField';
import { showToast } from '../common/Toast';

import { AuthLayout } from './AuthLayout';
import { buildNextKeyProps, NewPasswordField } from './fields';
import { SubmitButton } from './SubmitButton';
import { useCloseAuthScreens } from './useCloseAuthScreens';
import { useSubmit } from './useSubmit';

interface ResetCodeFormProps {
  email: string;
  onRestart: () => void;
}

export function ResetCodeForm({ email, onRestart }: ResetCodeFormProps): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();

  async function savePassword(values: { code: string; newPassword: string }): Promise<void> {
    await dispatch(resetPassword({ email, ...values }));
    showToast(t('auth.passwordChanged'));
  }

  const form = useForm({ defaultValues: { code: '', newPassword: '' } });
  const submission = useSubmit(form, savePassword, {
    invalid_code: { field: 'code', message: t('auth.errors.codeInvalid') },
  });
  useCloseAuthScreens(submission.isSuccessful);

  return (
    <AuthLayout title={t('auth.reset.codeTitle')} message={t('auth.reset.codeMessage', { email })}>
      <FormTextField
        control={form.control}
        name="code"
        label={t('auth.fields.code')}
        icon="keypad-outline"
        inputMode="numeric"
        autoComplete="one-time-code"
        rules={{ validate: (code) => isResetCode(code) || t('auth.errors.codeIncomplete') }}
        {...buildNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.reset.confirm')} submission={submission} />
      <Button label={t('auth.reset.resend')} variant="link" isCompact onPress={onRestart} />
    </AuthLayout>
  );
}

import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectEmailDraft } from '@/store/session/emailDraftSlice';
import { selectUser } from '@/store/session/sessionSlice';
import { requestResetCode } from '@/store/session/sessionThunks';

import { AuthLayout } from './AuthLayout';
import { EmailField } from './fields';
import { ResetCodeForm } from './ResetCodeForm';
import { SubmitButton } from './SubmitButton';
import { useSubmit } from './useSubmit';

export function ForgotPasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const user = useAppSelector(selectUser);
  const emailDraft = useAppSelector(selectEmailDraft);
  const [recipient, setRecipient] = useState<string | null>(null);

  async function sendCode({ email }: { email: string }): Promise<void> {
    await dispatch(requestResetCode(email));
    setRecipient(email.trim());
  }

  const form = useForm({ defaultValues: { email: user?.email ?? emailDraft } });
  const submission = useSubmit(form, sendCode, {
    invalid_request: { field: 'email', message: t('auth.errors.emailInvalid') },
  });

  if (recipient) return <ResetCodeForm email={recipient} onRestart={() => setRecipient(null)} />;

  return (
    <AuthLayout title={t('auth.reset.title')} message={t('auth.reset.message')}>
      <EmailField
        control={form.control}
        name="email"
        readOnly={user !== null}
        returnKeyType="send"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('auth.reset.send')} submission={submission} />
    </AuthLayout>
  );
}

import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useGoBack } from '@/navigation/useGoBack';
import type { ChangePasswordRequest } from '@/store/api/generated/accountApi';
import { useAppDispatch } from '@/store/hooks';
import { changePassword } from '@/store/session/sessionThunks';

import { buildNextKeyProps, NewPasswordField, PasswordField } from '../auth/fields';
import { SubmitButton } from '../auth/SubmitButton';
import { useSubmit } from '../auth/useSubmit';
import { Button } from '../common/Button';
import { Notice } from '../common/Notice';
import { showToast } from '../common/Toast';

import { AccountFormLayout } from './AccountFormLayout';

export function ChangePasswordScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const goBack = useGoBack();

  async function savePassword(values: ChangePasswordRequest): Promise<void> {
    await dispatch(changePassword(values));
    showToast(t('auth.passwordChanged'));
    goBack();
  }

  const form = useForm({ defaultValues: { currentPassword: '', newPassword: '' } });
  const submission = useSubmit(form, savePassword, {
    wrong_password: { field: 'currentPassword', message: t('auth.errors.passwordWrong') },
  });

  return (
    <AccountFormLayout title={t('profile.password.title')}>
      <Notice tone="info" icon="shield-checkmark-outline" message={t('profile.password.message')} />
      <PasswordField
        control={form.control}
        name="currentPassword"
        label={t('auth.fields.currentPassword')}
        {...buildNextKeyProps(() => form.setFocus('newPassword'))}
      />
      <NewPasswordField
        control={form.control}
        name="newPassword"
        onSubmitEditing={submission.submit}
      />
      <SubmitButton label={t('common.save')} submission={submission} />
      <Button
        label={t('auth.signInForm.forgot')}
        variant="link"
        isCompact
        onPress={() => navigation.replace('ForgotPassword')}
      />
    </AccountFormLayout>
  );
}

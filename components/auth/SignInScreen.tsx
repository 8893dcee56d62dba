import { useState, type ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { emailDrafted, selectEmailDraft } from '@/store/session/emailDraftSlice';
import { selectIsSessionExpired, selectUser } from '@/store/session/sessionSlice';
import { signIn } from '@/store/session/sessionThunks';

import { Button } from '../common/Button';
import { SignOutDialog } from '../profile/SignOutDialog';

import { AuthFooter } from './AuthFooter';
import { AuthLayout } from './AuthLayout';
import { buildNextKeyProps, EmailField, PasswordField } from './fields';
import { SubmitButton } from './SubmitButton';
import { useCloseAuthScreens } from './useCloseAuthScreens';
import { useSubmit } from './useSubmit';

/** After an expiry the email is fixed, because the phone still holds that account's outbox. */
export function SignInScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const navigation = useAppNavigation();
  const user = useAppSelector(selectUser);
  const isExpired = useAppSelector(selectIsSessionExpired);
  const emailDraft = useAppSelector(selectEmailDraft);
  const [isSignOutVisible, setIsSignOutVisible] = useState(false);

  const form = useForm({ defaultValues: { email: user?.email ?? emailDraft, password: '' } });
  const submission = useSubmit(form, ({ email, password }) => dispatch(signIn(email, password)), {
    invalid_credentials: { message: t('auth.errors.credentials') },
  });
  useCloseAuthScreens(submission.isSuccessful);

  const saveEmailDraft = (): void => void dispatch(emailDrafted(form.getValues('email')));

  function openPasswordReset(): void {
    saveEmailDraft();
    navigation.navigate('ForgotPassword');
  }

  return (
    <AuthLayout
      title={t(isExpired ? 'auth.expired.title' : 'auth.signInForm.title')}
      message={t(isExpired ? 'auth.expired.message' : 'auth.signInForm.message')}
    >
      <EmailField
        control={form.control}
        name="email"
        readOnly={user !== null}
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <PasswordField control={form.control} name="password" onSubmitEditing={submission.submit} />
      <Button
        label={t('auth.signInForm.forgot')}
        variant="link"
        isCompact
        className="-my-2 -mr-3 self-end"
        onPress={openPasswordReset}
      />
      <SubmitButton label={t('auth.signIn')} submission={submission} />
      {user ? (
        <Button
          label={t('auth.expired.otherAccount')}
          variant="link"
          onPress={() => setIsSignOutVisible(true)}
        />
      ) : (
        <AuthFooter
          question={t('auth.signInForm.noAccount')}
          label={t('auth.createAccount')}
          target="Register"
          onBeforeNavigate={saveEmailDraft}
        />
      )}
      <SignOutDialog isVisible={isSignOutVisible} onClose={() => setIsSignOutVisible(false)} />
    </AuthLayout>
  );
}

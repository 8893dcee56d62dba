import type { ReactElement } from 'react';
import { Controller, useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';

import { useLanguage } from '@/i18n/useLanguage';
import type { RegisterRequest } from '@/store/api/generated/publicApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { emailDrafted, selectEmailDraft } from '@/store/session/emailDraftSlice';
import { selectUser } from '@/store/session/sessionSlice';
import { register } from '@/store/session/sessionThunks';

import { Card } from '../common/Card';
import { Divider } from '../common/Divider';
import { Text } from '../common/Text';
import { ConsentRow } from '../profile/ConsentRow';
import { LanguageRow } from '../profile/LanguageRow';

import { AuthFooter } from './AuthFooter';
import { AuthLayout } from './AuthLayout';
import { DiscardGuard } from './DiscardGuard';
import { buildNextKeyProps, EmailField, NameField, NewPasswordField } from './fields';
import { ProfessionField } from './ProfessionField';
import { SubmitButton } from './SubmitButton';
import { useCloseAuthScreens } from './useCloseAuthScreens';
import { useSubmit } from './useSubmit';

export function RegisterScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const language = useLanguage();
  const user = useAppSelector(selectUser);
  const email = useAppSelector(selectEmailDraft);

  const form = useForm<Required<Omit<RegisterRequest, 'language'>>>({
    defaultValues: { name: '', email, password: '', profession: 'grower', marketingConsent: false },
  });
  const { control } = form;
  const submission = useSubmit(form, (values) => dispatch(register({ ...values, language })), {
    email_taken: { field: 'email', message: t('auth.errors.emailTaken') },
    // The email is the only field that the server checks more strictly than the form does.
    invalid_request: { field: 'email', message: t('auth.errors.emailInvalid') },
  });
  useCloseAuthScreens(submission.isSuccessful);

  return (
    <AuthLayout isLong title={t('auth.register.title')} message={t('auth.register.message')}>
      <NameField
        control={control}
        name="name"
        {...buildNextKeyProps(() => form.setFocus('email'))}
      />
      <EmailField
        control={control}
        name="email"
        {...buildNextKeyProps(() => form.setFocus('password'))}
      />
      <NewPasswordField control={control} name="password" label={t('auth.fields.password')} />
      <Controller
        control={control}
        name="profession"
        render={({ field }) => <ProfessionField value={field.value} onChange={field.onChange} />}
      />
      <Card className="px-4 py-1">
        <LanguageRow />
        <Divider />
        <Controller
          control={control}
          name="marketingConsent"
          render={({ field }) => <ConsentRow value={field.value} onChange={field.onChange} />}
        />
      </Card>
      <SubmitButton label={t('auth.createAccount')} submission={submission} />
      <Text variant="caption" color="secondary" className="text-center">
        {t('auth.register.privacy')}
      </Text>
      <AuthFooter
        question={t('auth.register.hasAccount')}
        label={t('auth.signIn')}
        target="SignIn"
        onBeforeNavigate={() => dispatch(emailDrafted(form.getValues('email')))}
      />
      <DiscardGuard isEnabled={form.formState.isDirty && user === null} />
    </AuthLayout>
  );
}

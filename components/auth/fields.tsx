/** The account fields, each with its keyboard, autofill hint and rules. */
import type { ReactElement } from 'react';
import { useWatch, type Control, type FieldPathByValue, type FieldValues } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { countCodePoints } from '@/domain/codePoints';
import {
  isEmailAddress,
  isStrongPassword,
  MAX_NAME_LENGTH,
  MAX_PASSWORD_LENGTH,
} from '@/domain/credentials';

import { FormTextField } from '../common/FormTextField';
import type { TextFieldProps } from '../common/TextField';

import { PasswordChecklist } from './PasswordChecklist';

interface AccountFieldProps<Values extends FieldValues> extends Partial<TextFieldProps> {
  control: Control<Values>;
  name: FieldPathByValue<Values, string>;
}

const PASSWORD_PROPS = {
  icon: 'lock-closed-outline',
  secureTextEntry: true,
  autoCapitalize: 'none',
  autoCorrect: false,
} as const;

/** The return key moves to the next field and keeps the keyboard open. */
export function buildNextKeyProps(focusNextField: () => void): Partial<TextFieldProps> {
  return { returnKeyType: 'next', submitBehavior: 'submit', onSubmitEditing: focusNextField };
}

function useMaxLengthRule(max: number): (text: string) => true | string {
  const { t } = useTranslation();
  return (text) => countCodePoints(text) <= max || t('auth.errors.tooLong', { max });
}

export function NameField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const maxLength = useMaxLengthRule(MAX_NAME_LENGTH);
  const required = (name: string): true | string =>
    name.trim() !== '' || t('auth.errors.nameMissing');
  return (
    <FormTextField
      label={t('auth.fields.name')}
      icon="person-outline"
      autoComplete="name"
      autoCapitalize="words"
      autoCorrect={false}
      rules={{ validate: { required, maxLength } }}
      {...props}
    />
  );
}

export function EmailField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  return (
    <FormTextField
      label={t('auth.fields.email')}
      icon="mail-outline"
      inputMode="email"
      autoComplete="email"
      textContentType="username"
      autoCapitalize="none"
      autoCorrect={false}
      rules={{ validate: (email) => isEmailAddress(email) || t('auth.errors.emailInvalid') }}
      {...props}
    />
  );
}

export function PasswordField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const maxLength = useMaxLengthRule(MAX_PASSWORD_LENGTH);
  return (
    <FormTextField
      {...PASSWORD_PROPS}
      label={t('auth.fields.password')}
      autoComplete="current-password"
      returnKeyType="go"
      rules={{ required: t('auth.errors.passwordMissing'), validate: maxLength }}
      {...props}
    />
  );
}

export function NewPasswordField<Values extends FieldValues>(
  props: AccountFieldProps<Values>,
): ReactElement {
  const { t } = useTranslation();
  const password = useWatch({ control: props.control, name: props.name });
  const maxLength = useMaxLengthRule(MAX_PASSWORD_LENGTH);
  const strength = (text: string): true | string =>
    isStrongPassword(text) || t('auth.errors.passwordWeak');
  return (
    <View className="gap-2">
      <FormTextField
        {...PASSWORD_PROPS}
        label={t('auth.fields.newPassword')}
        autoComplete="new-password"
        returnKeyType="done"
        rules={{ validate: { strength, maxLength } }}
        {...props}
      />
      <PasswordChecklist password={password} />
    </View>
  );
}

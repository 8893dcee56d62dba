import type { ReactElement } from 'react';
import { useForm } from 'react-hook-form';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useGoBack } from '@/navigation/useGoBack';
import { useAppDispatch } from '@/store/hooks';
import { deleteAccount } from '@/store/session/sessionThunks';

import { PasswordField } from '../auth/fields';
import { SubmitButton } from '../auth/SubmitButton';
import { useSubmit } from '../auth/useSubmit';
import { Button } from '../common/Button';
import { Card } from '../common/Card';
import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { showToast } from '../common/Toast';
import { useIsNarrow } from '../common/useIsNarrow';
import { useIsRepresentative } from '../representative/useIsRepresentative';

import { AccountFormLayout } from './AccountFormLayout';
import { useReturnToWelcome } from './useReturnToWelcome';

export function DeleteAccountScreen(): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const goBack = useGoBack();
  const returnToWelcome = useReturnToWelcome();
  const isNarrow = useIsNarrow();
  const isRepresentative = useIsRepresentative();

  async function confirmDeletion({ password }: { password: string }): Promise<void> {
    await dispatch(deleteAccount(password));
    showToast(t('profile.delete.done'));
    returnToWelcome();
  }

  const form = useForm({ defaultValues: { password: '' } });
  const submission = useSubmit(form, confirmDeletion, {
    wrong_password: { field: 'password', message: t('auth.errors.passwordWrong') },
  });
  const consequences = [
    { icon: 'person-outline', hue: 'red', key: 'profile' },
    {
      icon: 'chatbubbles-outline',
      hue: 'red',
      key: isRepresentative ? 'repConversations' : 'conversations',
    },
    { icon: 'leaf-outline', hue: 'green', key: 'catalogue' },
  ] as const;

  return (
    <AccountFormLayout title={t('profile.delete.title')}>
      <Card className="gap-3.5 p-4">
        <Text role="heading" variant="heading">
          {t('profile.delete.heading')}
        </Text>
        {consequences.map(({ key, ...tileProps }) => (
          <View key={key} className="flex-row items-center gap-3">
            {!isNarrow && <IconTile {...tileProps} />}
            <Text className="flex-1">{t(`profile.delete.${key}`)}</Text>
          </View>
        ))}
      </Card>
      <PasswordField
        control={form.control}
        name="password"
        label={t('auth.fields.currentPassword')}
        returnKeyType="done"
      />
      <SubmitButton label={t('profile.delete.confirm')} variant="danger" submission={submission} />
      <Button label={t('profile.delete.keep')} variant="outline" onPress={goBack} />
    </AccountFormLayout>
  );
}

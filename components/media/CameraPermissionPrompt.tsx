import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

const BENEFITS = [
  { key: 'compare', icon: 'swap-horizontal' },
  { key: 'ask', icon: 'chatbubble-ellipses-outline' },
  { key: 'privacy', icon: 'lock-closed-outline' },
] as const;

interface CameraPermissionPromptProps {
  onContinue: () => void;
  onCancel: () => void;
}

/** Explains what the camera is for, before the system's own prompt. */
export function CameraPermissionPrompt({
  onContinue,
  onCancel,
}: CameraPermissionPromptProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <ScrollView contentContainerClassName="w-full max-w-form grow self-center px-gutter pb-4 pt-6">
      <View className="grow items-center justify-center gap-3 pb-5">
        {!isNarrow && <ArtDisc name="identifier" size={112} />}
        <Text role="heading" variant="title" color="white" className="my-2 text-center">
          {t('media.permission.title')}
        </Text>
        {BENEFITS.map(({ key, icon }) => (
          <View
            key={key}
            className="flex-row items-center gap-4 self-stretch rounded-card bg-inverse-raised p-4"
          >
            <Icon name={icon} size={24} color="accent" />
            <Text color="white" className="flex-1">
              {t(`media.permission.${key}`)}
            </Text>
          </View>
        ))}
      </View>
      <Button label={t('media.permission.continue')} variant="gradient" onPress={onContinue} />
      <Button label={t('media.permission.notNow')} variant="linkOnDark" onPress={onCancel} />
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { IconTile } from '../common/IconTile';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

interface ConsentRowProps {
  value: boolean;
  onChange: (value: boolean) => void;
  isDisabled?: boolean;
}

/** The whole row is the switch, which makes a target larger than the platform's own. */
export function ConsentRow({ value, onChange, isDisabled }: ConsentRowProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role="switch"
      aria-checked={value}
      disabled={isDisabled}
      onPress={() => onChange(!value)}
      className="min-h-14 flex-row items-center gap-3 py-2.5 active:opacity-60"
    >
      {!isNarrow && <IconTile icon="pricetag-outline" hue="orange" />}
      <View className="flex-1">
        <Text weight="bold">{t('auth.fields.consent')}</Text>
        <Text variant="caption" color="secondary">
          {t('auth.fields.consentHint')}
        </Text>
      </View>
      <View
        className={`w-[50px] rounded-full p-[3px] ${value ? 'items-end bg-primary' : 'items-start bg-inactive'}`}
      >
        <View className="h-6 w-6 rounded-full bg-white" />
      </View>
    </Pressable>
  );
}

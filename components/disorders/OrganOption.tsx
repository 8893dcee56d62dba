import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { Organ } from '@/store/api/generated/publicApi';

import { Text } from '../common/Text';

import { OrganPictogram } from './OrganPictogram';

interface OrganOptionProps {
  organ: Organ;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

export function OrganOption({ organ, count, isSelected, onPress }: OrganOptionProps): ReactElement {
  const { t } = useTranslation();
  const label = t(`disorders.signs.${organ}`);
  return (
    <Pressable
      role="radio"
      aria-label={`${label}, ${count}`}
      aria-checked={isSelected}
      onPress={onPress}
      className="flex-1 items-center gap-1 active:opacity-70"
    >
      <View
        className={`h-[60px] w-[60px] items-center justify-center rounded-full border-2 ${isSelected ? 'border-primary bg-primary-tint' : 'border-input bg-input'}`}
      >
        <View className={count === 0 && !isSelected ? 'opacity-40' : 'opacity-100'}>
          <OrganPictogram organ={organ} size={42} />
        </View>
      </View>
      <Text
        variant="caption"
        weight={isSelected ? 'bold' : 'medium'}
        color={isSelected ? 'ink' : 'secondary'}
        className="px-1 text-center"
      >
        {label}
      </Text>
      <View
        className={`absolute -top-1 left-1/2 ml-3 min-h-6 min-w-6 items-center justify-center rounded-full border-2 border-white px-1 ${isSelected ? 'bg-primary' : 'bg-border'}`}
      >
        <Text variant="small" weight="bold" color={isSelected ? 'white' : 'secondary'}>
          {count}
        </Text>
      </View>
    </Pressable>
  );
}

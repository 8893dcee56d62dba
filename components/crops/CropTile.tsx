import type { ReactElement } from 'react';
import { Pressable, View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import type { CropResponse } from '@/store/api/generated/publicApi';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { CropImage } from './CropImage';
import { getCropTint } from './getCropTint';

interface CropTileProps {
  crop: CropResponse;
  caption?: string;
  /** When given, the tile is a checkbox. */
  isSelected?: boolean;
  onPress: () => void;
}

/** Fills the width and height that its parent gives it. */
export function CropTile({ crop, caption, isSelected, onPress }: CropTileProps): ReactElement {
  const name = useLocalize()(crop.name);
  const isNarrow = useIsNarrow();
  return (
    <Pressable
      role={isSelected === undefined ? 'button' : 'checkbox'}
      aria-label={caption ? `${name}, ${caption}` : name}
      aria-checked={isSelected}
      onPress={onPress}
      className={`grow items-center rounded-card border-2 py-2 active:opacity-70 ${isNarrow ? 'px-0' : 'px-1'} ${isSelected ? 'border-primary' : 'border-transparent'}`}
      style={{ backgroundColor: getCropTint(crop) }}
    >
      <CropImage crop={crop} size={isNarrow ? 52 : 60} />
      <Text
        variant={isNarrow ? 'caption' : 'body'}
        weight="bold"
        numberOfLines={3}
        className="mt-1 max-w-full text-center"
      >
        {name}
      </Text>
      {caption ? (
        <Text variant="small" color="secondary" className="max-w-full text-center">
          {caption}
        </Text>
      ) : null}
      {isSelected && (
        <View className="absolute right-1.5 top-1.5 h-6 w-6 items-center justify-center rounded-full bg-primary">
          <Icon name="checkmark" size={16} color="white" />
        </View>
      )}
    </Pressable>
  );
}

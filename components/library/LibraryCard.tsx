import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import { selectViewer, type Viewer } from '@/domain/library';
import { useFormat } from '@/i18n/useFormat';
import { useLocalize } from '@/i18n/useLanguage';
import type { LibraryItemResponse } from '@/store/api/generated/publicApi';
import { getTintColor } from '@/theme';

import { Icon, type IconName } from '../common/Icon';
import { RemoteImage } from '../common/RemoteImage';
import { Text } from '../common/Text';

import { FILTER_STYLES } from './libraryTypes';

const VIEWER_ICONS: Record<Viewer, IconName> = {
  video: 'play',
  image: 'expand',
  document: 'document-text',
};

interface LibraryCardProps {
  item: LibraryItemResponse;
  onPress: () => void;
}

export function LibraryCard({ item, onPress }: LibraryCardProps): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { formatDate } = useFormat();
  const { icon, hue } = FILTER_STYLES[item.type];
  const viewer = selectViewer(item);

  return (
    <Pressable role="button" onPress={onPress} className="gap-0.5 px-1.5 pb-5 active:opacity-70">
      <View className="mb-1.5">
        <RemoteImage
          url={item.thumbUrl ?? (viewer === 'image' ? item.url : null)}
          placeholder={<Icon name={icon} size={40} color={hue} />}
          className="aspect-[4/3] w-full rounded-card"
          style={{ backgroundColor: getTintColor(hue) }}
        />
        <View className="absolute bottom-2 right-2 h-9 w-9 items-center justify-center rounded-full bg-white">
          <Icon name={VIEWER_ICONS[viewer]} size={17} />
        </View>
      </View>
      <Text variant="small" weight="bold" color={hue}>
        {t(`library.types.${item.type}`)}
      </Text>
      <Text weight="bold" numberOfLines={4}>
        {localize(item.title)}
      </Text>
      <Text variant="caption" color="secondary">
        {formatDate(item.publishedAt)}
      </Text>
    </Pressable>
  );
}

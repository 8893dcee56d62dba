import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { BackButton } from '../common/BackButton';
import { IconButton } from '../common/IconButton';
import { Text } from '../common/Text';

interface DisorderTopBarProps {
  /** With a title the bar is opaque; without one its buttons float over the gallery. */
  title?: string;
  onCompare: () => void;
}

export function DisorderTopBar({ title, onCompare }: DisorderTopBarProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View
      pointerEvents={title ? 'auto' : 'box-none'}
      className={`absolute inset-x-0 top-0 z-10 flex-row items-center justify-between gap-3 px-gutter py-2 ${title ? 'bg-specimen' : 'bg-transparent'}`}
    >
      <BackButton surface="white" />
      {title ? (
        <Text aria-hidden variant="label" numberOfLines={2} className="flex-1 text-center">
          {title}
        </Text>
      ) : null}
      <IconButton
        icon="swap-horizontal"
        label={t('disorders.compare.title')}
        surface="white"
        onPress={onCompare}
      />
    </View>
  );
}

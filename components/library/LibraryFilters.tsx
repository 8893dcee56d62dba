import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, ScrollView, View } from 'react-native';

import { colors, getTintColor } from '@/theme';

import { Icon } from '../common/Icon';
import { Text } from '../common/Text';

import { FILTER_STYLES, type LibraryFilter } from './libraryTypes';

const FILTERS = Object.keys(FILTER_STYLES) as LibraryFilter[];

interface LibraryFiltersProps {
  value: LibraryFilter;
  onChange: (filter: LibraryFilter) => void;
}

export function LibraryFilters({ value, onChange }: LibraryFiltersProps): ReactElement {
  const { t } = useTranslation();
  return (
    <View role="radiogroup" aria-label={t('library.filterLabel')}>
      <ScrollView
        horizontal
        showsHorizontalScrollIndicator={false}
        contentContainerClassName="gap-3.5 px-gutter pb-3 pt-2"
      >
        {FILTERS.map((filter) => {
          const { icon, hue } = FILTER_STYLES[filter];
          const isSelected = filter === value;
          return (
            <Pressable
              key={filter}
              role="radio"
              aria-label={t(`library.filters.${filter}`)}
              aria-checked={isSelected}
              onPress={() => onChange(filter)}
              className="items-center gap-1.5 active:opacity-70"
            >
              <View
                className="h-[60px] w-[60px] items-center justify-center rounded-full"
                style={{ backgroundColor: isSelected ? colors.inverse : getTintColor(hue) }}
              >
                <Icon name={icon} size={26} color={isSelected ? 'accent' : hue} />
              </View>
              <Text variant="small" weight="bold" color={isSelected ? 'ink' : 'secondary'}>
                {t(`library.filters.${filter}`)}
              </Text>
            </Pressable>
          );
        })}
      </ScrollView>
    </View>
  );
}

import { useRef, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import {
  Pressable,
  ScrollView,
  type LayoutChangeEvent,
  type ScrollViewInstance,
} from 'react-native';

import { getCalendarDateFromToday, toLocalDate } from '@/domain/visitDates';
import { useFormat } from '@/i18n/useFormat';

import { Text } from '../../common/Text';

import type { DatePickerProps } from './DateValue';
import { useVisitDateFormat } from './useVisitDateFormat';

const DAY_COUNT = 14;
/** Leaves the two preceding days in view. */
const SELECTED_DAY_OFFSET = 148;

/** The next two weeks, each one tap away. It extends over the screen's gutters. */
export function DayStrip({
  value,
  onChange,
}: Pick<DatePickerProps, 'value' | 'onChange'>): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const formatVisitDate = useVisitDateFormat();
  const dates = Array.from({ length: DAY_COUNT }, (_, index) => getCalendarDateFromToday(index));
  const scrollView = useRef<ScrollViewInstance>(null);

  function scrollToDay({ nativeEvent }: LayoutChangeEvent): void {
    scrollView.current?.scrollTo({
      x: Math.max(0, nativeEvent.layout.x - SELECTED_DAY_OFFSET),
      animated: false,
    });
  }

  return (
    <ScrollView
      ref={scrollView}
      horizontal
      role="radiogroup"
      aria-label={t('representative.request.nextDays')}
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      className="-mx-gutter mt-1.5 grow-0"
      contentContainerClassName="gap-2 px-gutter"
    >
      {dates.map((date) => {
        const isSelected = date === value;
        return (
          <Pressable
            key={date}
            role="radio"
            aria-label={formatVisitDate(date)}
            aria-checked={isSelected}
            onPress={() => onChange(date)}
            onLayout={isSelected ? scrollToDay : undefined}
            className={`min-w-14 items-center rounded-card px-2 py-3 active:opacity-70 ${isSelected ? 'bg-inverse' : 'bg-input'}`}
          >
            <Text
              variant="small"
              color={isSelected ? 'accent' : 'secondary'}
              className="capitalize"
            >
              {formatDate(toLocalDate(date), 'ddd')}
            </Text>
            <Text variant="heading" color={isSelected ? 'white' : 'ink'}>
              {formatDate(toLocalDate(date), 'D')}
            </Text>
          </Pressable>
        );
      })}
    </ScrollView>
  );
}

import type { ReactElement } from 'react';
import { View } from 'react-native';

import { Icon } from '../../common/Icon';
import { Text } from '../../common/Text';

import { useVisitDateFormat } from './useVisitDateFormat';

/** The props of both DatePicker implementations. Dates are `YYYY-MM-DD`. */
export interface DatePickerProps {
  label: string;
  value: string;
  minDate: string;
  maxDate: string;
  hasError: boolean;
  onChange: (value: string) => void;
}

/** The closed date field, drawn like a TextField. */
export function DateValue({
  value,
  hasError,
  isActive,
}: Pick<DatePickerProps, 'value' | 'hasError'> & { isActive: boolean }): ReactElement {
  const formatVisitDate = useVisitDateFormat();
  const activeClass = isActive ? 'border-primary' : 'border-input';
  return (
    <View
      className={`min-h-control flex-row items-center gap-2.5 rounded-[25px] border-[1.5px] bg-input px-4 py-2 ${hasError ? 'border-error' : activeClass}`}
    >
      <Icon name="calendar-outline" color="primary" />
      <Text weight="bold" className="flex-1">
        {formatVisitDate(value)}
      </Text>
      <Icon name="chevron-down" size={18} color="secondary" />
    </View>
  );
}

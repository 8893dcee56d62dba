import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getVisitDateRange } from '@/domain/visitDates';

import { Text } from '../../common/Text';

import { DatePicker } from './DatePicker';
import type { DatePickerProps } from './DateValue';
import { DayStrip } from './DayStrip';

type VisitDateFieldProps = Pick<DatePickerProps, 'label' | 'value' | 'onChange'> & {
  error?: string;
};

export function VisitDateField({ error, ...pickerProps }: VisitDateFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="bold" color="secondary">
        {pickerProps.label}
      </Text>
      <DatePicker {...pickerProps} {...getVisitDateRange()} hasError={error !== undefined} />
      {error ? (
        <Text role="alert" variant="caption" color="error" className="px-1">
          {error}
        </Text>
      ) : null}
      <DayStrip value={pickerProps.value} onChange={pickerProps.onChange} />
    </View>
  );
}

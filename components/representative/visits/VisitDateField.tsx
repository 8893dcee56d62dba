import type { ReactElement } from 'react';
import { View } from 'react-native';

import { getVisitDateRange } from '@/domain/visitDates';

import { Field } from '../../common/Field';

import { DatePicker } from './DatePicker';
import type { DatePickerProps } from './DateValue';
import { DayStrip } from './DayStrip';

type VisitDateFieldProps = Pick<DatePickerProps, 'label' | 'value' | 'onChange'> & {
  error?: string;
};

export function VisitDateField({ error, ...pickerProps }: VisitDateFieldProps): ReactElement {
  return (
    <View className="gap-1.5">
      <Field label={pickerProps.label} error={error}>
        <DatePicker {...pickerProps} {...getVisitDateRange()} hasError={error !== undefined} />
      </Field>
      <DayStrip value={pickerProps.value} onChange={pickerProps.onChange} />
    </View>
  );
}

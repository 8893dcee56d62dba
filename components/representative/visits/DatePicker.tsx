import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerChangeEvent,
} from '@react-native-community/datetimepicker';
import { useState, type ReactElement } from 'react';
import { Keyboard, Platform, Pressable } from 'react-native';

import { toCalendarDate, toLocalDate } from '@/domain/visitDates';
import { useLanguage } from '@/i18n/useLanguage';
import { colors } from '@/theme';

import { DateValue, type DatePickerProps } from './DateValue';
import { useVisitDateFormat } from './useVisitDateFormat';

/** Opens the system's dialog on Android, and expands the system's calendar on iOS. */
export function DatePicker({
  label,
  value,
  minDate,
  maxDate,
  hasError,
  onChange,
}: DatePickerProps): ReactElement {
  const language = useLanguage();
  const formatVisitDate = useVisitDateFormat();
  const [isExpanded, setIsExpanded] = useState(false);

  const pickerProps = {
    mode: 'date',
    value: toLocalDate(value),
    minimumDate: toLocalDate(minDate),
    maximumDate: toLocalDate(maxDate),
    onValueChange: (_event: DateTimePickerChangeEvent, date: Date) =>
      onChange(toCalendarDate(date)),
  } as const;

  function togglePicker(): void {
    Keyboard.dismiss();
    if (Platform.OS === 'android') DateTimePickerAndroid.open(pickerProps);
    else setIsExpanded(!isExpanded);
  }

  return (
    <>
      <Pressable
        role="button"
        aria-label={`${label}, ${formatVisitDate(value)}`}
        onPress={togglePicker}
        className="active:opacity-70"
      >
        <DateValue value={value} hasError={hasError} isActive={isExpanded} />
      </Pressable>
      {isExpanded && (
        <DateTimePicker
          {...pickerProps}
          testID="date-picker"
          display="inline"
          locale={language === 'pt' ? 'pt-PT' : language}
          accentColor={colors.primary}
          themeVariant="light"
          style={{ alignSelf: 'center' }}
        />
      )}
    </>
  );
}

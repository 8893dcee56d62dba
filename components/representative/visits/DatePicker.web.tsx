import { useState, type ReactElement } from 'react';
import { View } from 'react-native';

import { DateValue, type DatePickerProps } from './DateValue';

/** The browser's date input lies transparent over the field, which shows the app's own format. */
export function DatePicker({
  label,
  value,
  minDate,
  maxDate,
  hasError,
  onChange,
}: DatePickerProps): ReactElement {
  const [isFocused, setIsFocused] = useState(false);
  return (
    <View>
      <DateValue value={value} hasError={hasError} isActive={isFocused} />
      <input
        type="date"
        required
        aria-label={label}
        aria-invalid={hasError}
        value={value}
        min={minDate}
        max={maxDate}
        onChange={({ target }) => target.value && onChange(target.value)}
        onClick={({ currentTarget }) => currentTarget.showPicker()}
        onFocus={() => setIsFocused(true)}
        onBlur={() => setIsFocused(false)}
        style={{
          position: 'absolute',
          width: '100%',
          height: '100%',
          opacity: 0,
          cursor: 'pointer',
        }}
      />
    </View>
  );
}

import { useRef, useState, type ReactElement, type ReactNode } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, TextInput, View, type TextInputInstance } from 'react-native';

import { NUMBER_INPUTS } from '@/domain/numberInput';
import { appendUnit, formatEnteredNumber } from '@/domain/quantityFormat';
import { useLanguage } from '@/i18n/useLanguage';
import { colors } from '@/theme';

import { Button } from '../common/Button';
import { Icon, type IconName } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { useNumberInput, type NumberChangeHandler } from './useNumberInput';

const MAX_TEXT_LENGTH = 16;

const ICONS: Record<keyof typeof NUMBER_INPUTS, IconName> = {
  area: 'resize-outline',
  yield: 'basket-outline',
  sprayVolume: 'water-outline',
  tankVolume: 'beaker-outline',
};

interface NumberFieldProps {
  kind: keyof typeof NUMBER_INPUTS;
  value: number | undefined;
  onChange: NumberChangeHandler;
  /** The value that applies while the field is empty. */
  defaultValue?: number | null;
  /** A button beside the field. */
  action?: ReactNode;
}

export function NumberField({
  kind,
  value,
  onChange,
  defaultValue,
  action,
}: NumberFieldProps): ReactElement {
  const { t } = useTranslation();
  const language = useLanguage();
  const isNarrow = useIsNarrow();
  const inputRef = useRef<TextInputInstance>(null);
  const [isFocused, setIsFocused] = useState(false);
  const { unit, min, max } = NUMBER_INPUTS[kind];
  const { text, parsed, isTyping, typeText, chooseValue } = useNumberInput(
    value,
    { min, max },
    onChange,
  );

  const label = t(`recommendations.inputs.${kind}`);
  const formatWithUnit = (number: number): string =>
    appendUnit(formatEnteredNumber(number, language), unit);
  const { status } = parsed;
  const isAccepted = status === 'valid' || status === 'empty' || status === 'ambiguous';
  const error =
    !isAccepted &&
    !isTyping &&
    t(`recommendations.inputs.${status}`, { min: formatWithUnit(min), max: formatWithUnit(max) });
  const focusClass = isFocused ? 'border-primary' : 'border-input';

  return (
    <View className="gap-2">
      <View className="flex-row items-center gap-2">
        <Pressable
          accessible={false}
          tabIndex={-1}
          onPress={() => inputRef.current?.focus()}
          className={`min-h-control flex-1 flex-row items-center gap-2 rounded-[25px] border-[1.5px] bg-input px-4 ${error ? 'border-error' : focusClass}`}
        >
          {!isNarrow && <Icon name={ICONS[kind]} color="secondary" />}
          <Text aria-hidden color="secondary" className="shrink py-1">
            {label}
          </Text>
          <TextInput
            ref={inputRef}
            aria-label={`${label}, ${unit}`}
            value={text}
            onChangeText={typeText}
            placeholder={
              defaultValue
                ? formatEnteredNumber(defaultValue, language)
                : t('recommendations.inputs.placeholder')
            }
            placeholderTextColor={defaultValue ? colors.secondary : colors.primary}
            keyboardType="decimal-pad"
            returnKeyType="done"
            autoComplete="off"
            maxLength={MAX_TEXT_LENGTH}
            onFocus={() => setIsFocused(true)}
            onBlur={() => setIsFocused(false)}
            className="min-h-11 w-16 grow p-0 text-right font-bold text-[16px] text-ink web:outline-none"
          />
          <Text aria-hidden variant="label" color="unit">
            {unit}
          </Text>
        </Pressable>
        {action}
      </View>
      {error ? (
        <Text role="alert" variant="caption" color="error" className="px-1">
          {error}
        </Text>
      ) : null}
      {status === 'ambiguous' && (
        <View className="gap-2 rounded-card bg-yellow-tint p-3">
          <Text role="alert" variant="caption" weight="bold" color="yellow">
            {t('recommendations.inputs.ambiguous')}
          </Text>
          <View className="flex-row flex-wrap gap-2">
            {parsed.readings.map((reading) => (
              <Button
                key={reading}
                label={formatWithUnit(reading)}
                variant="outline"
                isCompact
                className="grow"
                onPress={() => chooseValue(reading)}
              />
            ))}
          </View>
        </View>
      )}
    </View>
  );
}

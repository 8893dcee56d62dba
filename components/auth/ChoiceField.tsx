import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profession } from '@/store/api/generated/publicApi';

import { Chip } from '../common/Chip';
import { Text } from '../common/Text';

const PROFESSIONS: readonly Profession[] = ['grower', 'technician', 'distributor'];

interface ChoiceFieldProps<Value extends string> {
  label: string;
  options: readonly { value: Value; label: string }[];
  value: Value;
  onChange: (value: Value) => void;
}

export function ChoiceField<Value extends string>({
  label,
  options,
  value,
  onChange,
}: ChoiceFieldProps<Value>): ReactElement {
  return (
    <View className="gap-1.5">
      <Text variant="caption" weight="bold" color="secondary">
        {label}
      </Text>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {options.map((option) => (
          <Chip
            key={option.value}
            role="radio"
            label={option.label}
            isSelected={option.value === value}
            onPress={() => onChange(option.value)}
          />
        ))}
      </View>
    </View>
  );
}

export function ProfessionField(
  props: Pick<ChoiceFieldProps<Profession>, 'value' | 'onChange'>,
): ReactElement {
  const { t } = useTranslation();
  const options = PROFESSIONS.map((value) => ({ value, label: t(`auth.professions.${value}`) }));
  return <ChoiceField label={t('auth.fields.profession')} options={options} {...props} />;
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { Profession } from '@/store/api/generated/publicApi';

import { Chip } from '../common/Chip';
import { Field } from '../common/Field';

const PROFESSIONS: readonly Profession[] = ['grower', 'technician', 'distributor'];

interface ProfessionFieldProps {
  value: Profession;
  onChange: (value: Profession) => void;
}

export function ProfessionField({ value, onChange }: ProfessionFieldProps): ReactElement {
  const { t } = useTranslation();
  const label = t('auth.fields.profession');
  return (
    <Field label={label}>
      <View role="radiogroup" aria-label={label} className="flex-row flex-wrap gap-1.5">
        {PROFESSIONS.map((profession) => (
          <Chip
            key={profession}
            role="radio"
            label={t(`auth.professions.${profession}`)}
            isSelected={profession === value}
            onPress={() => onChange(profession)}
          />
        ))}
      </View>
    </Field>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import type { IrrigationMode } from '@/store/api/generated/publicApi';

import { Chip } from '../common/Chip';
import { Icon } from '../common/Icon';
import { Tag } from '../common/Tag';

const MODES = ['rainfed', 'irrigated'] as const;
const ICONS = { rainfed: 'rainy-outline', irrigated: 'water-outline' } as const;

interface IrrigationChoiceProps {
  mode: IrrigationMode;
  hasChoice: boolean;
  onChange: (mode: IrrigationMode) => void;
}

/** A choice when the region has both recommendations, and otherwise the label of the only one. */
export function IrrigationChoice({
  mode,
  hasChoice,
  onChange,
}: IrrigationChoiceProps): ReactElement | null {
  const { t } = useTranslation();
  if (mode === 'any') return null;
  if (!hasChoice)
    return (
      <Tag hue="blue" icon={ICONS[mode]} label={t(`recommendations.irrigation.only.${mode}`)} />
    );
  return (
    <View
      role="radiogroup"
      aria-label={t('recommendations.irrigation.label')}
      className="flex-row flex-wrap gap-2"
    >
      {MODES.map((option) => (
        <Chip
          key={option}
          role="radio"
          label={t(`recommendations.irrigation.${option}`)}
          leading={<Icon name={ICONS[option]} size={16} />}
          isSelected={option === mode}
          onPress={() => onChange(option)}
        />
      ))}
    </View>
  );
}

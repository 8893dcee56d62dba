import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { ScrollView, View } from 'react-native';

import {
  ORGANS,
  toggleOrgan,
  toggleSymptom,
  type DisorderFilter,
  type FilterResult,
} from '@/domain/identifier';
import type { Symptom } from '@/store/api/generated/publicApi';

import { Chip } from '../common/Chip';

import { FieldLabel } from './FieldLabel';
import { OrganOption } from './OrganOption';
import { useGridColumnCount } from './useGridColumnCount';

interface FilterPanelProps {
  /** In display order, which must not depend on `filter`. */
  symptoms: Symptom[];
  filter: DisorderFilter;
  result: FilterResult<unknown>;
  onChange: (filter: DisorderFilter) => void;
}

export function FilterPanel({
  symptoms,
  filter,
  result,
  onChange,
}: FilterPanelProps): ReactElement {
  const { t } = useTranslation();
  const isWide = useGridColumnCount() > 2;

  const chips = symptoms.map((symptom) => {
    const isSelected = filter.symptoms.includes(symptom);
    return (
      <Chip
        key={symptom}
        role="checkbox"
        label={t(`disorders.signs.${symptom}`)}
        count={isSelected ? undefined : result.symptomCounts[symptom]}
        isSelected={isSelected}
        onPress={() => onChange(toggleSymptom(filter, symptom))}
      />
    );
  });

  return (
    <View className="gap-2 pb-1">
      <FieldLabel text={t('disorders.filter.organ')} />
      <View
        role="radiogroup"
        aria-label={t('disorders.filter.organ')}
        className="max-w-form flex-row pb-1"
      >
        {ORGANS.map((organ) => (
          <OrganOption
            key={organ}
            organ={organ}
            count={result.organCounts[organ]}
            isSelected={organ === filter.organ}
            onPress={() => onChange(toggleOrgan(filter, organ))}
          />
        ))}
      </View>
      <FieldLabel text={t('disorders.filter.symptoms')} />
      {isWide ? (
        <View className="flex-row flex-wrap gap-2">{chips}</View>
      ) : (
        <ScrollView
          horizontal
          showsHorizontalScrollIndicator={false}
          className="-mx-gutter"
          contentContainerClassName="gap-2 px-gutter"
        >
          {chips}
        </ScrollView>
      )}
    </View>
  );
}

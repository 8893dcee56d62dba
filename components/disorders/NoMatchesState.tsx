import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { EMPTY_FILTER, listFilterRemovals, type DisorderFilter } from '@/domain/identifier';
import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { ArtDisc } from '../common/Art';
import { Button } from '../common/Button';
import { Text } from '../common/Text';

interface NoMatchesStateProps {
  disorders: DisorderResponse[];
  filter: DisorderFilter;
  onChange: (filter: DisorderFilter) => void;
}

export function NoMatchesState({ disorders, filter, onChange }: NoMatchesStateProps): ReactElement {
  const { t } = useTranslation();
  const removals = listFilterRemovals(disorders, filter);
  return (
    <View className="gap-2.5 pt-3">
      <View aria-live="polite" className="items-center gap-1.5 pb-1">
        <ArtDisc name="identifier" size={76} />
        <Text role="heading" variant="heading" className="text-center">
          {t('disorders.results.noneTitle')}
        </Text>
        <Text color="secondary" className="text-center">
          {t('disorders.results.noneMessage')}
        </Text>
      </View>
      {removals.map(({ option, matchCount, filter: remainingFilter }) => (
        <Button
          key={option}
          label={t('disorders.filter.remove', {
            option: t(`disorders.signs.${option}`),
            matchCount,
          })}
          variant="outline"
          onPress={() => onChange(remainingFilter)}
        />
      ))}
      {removals.length === 0 && (
        <Button
          label={t('disorders.filter.clearAll')}
          variant="outline"
          onPress={() => onChange(EMPTY_FILTER)}
        />
      )}
    </View>
  );
}

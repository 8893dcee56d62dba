import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import { useListDisordersQuery, type DisorderResponse } from '@/store/api/generated/publicApi';

import { Button } from '../common/Button';
import { QueryView } from '../common/QueryView';
import { Section } from '../common/Section';
import { getColumnWidth } from '../common/useColumnCount';

import { DisorderCard } from './DisorderCard';
import { NoDisordersState } from './NoDisordersState';
import { useGridColumnCount } from './useGridColumnCount';

const KINDS = ['deficiency', 'toxicity'] as const;

/** A crop's disorders, grouped by kind. It has its own gutters and does not scroll. */
export function CropDisorders({ cropId }: { cropId: string }): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const query = useListDisordersQuery({ cropId });
  const columnCount = useGridColumnCount();

  function renderGroups(disorders: DisorderResponse[]): ReactElement[] {
    return KINDS.filter((kind) => disorders.some((disorder) => disorder.kind === kind)).map(
      (kind) => (
        <Section key={kind} title={t(`disorders.groups.${kind}`)}>
          <View className="-mx-1.5 flex-row flex-wrap">
            {disorders
              .filter((disorder) => disorder.kind === kind)
              .map((disorder) => (
                <View key={disorder.id} style={{ width: getColumnWidth(columnCount) }}>
                  <DisorderCard disorder={disorder} />
                </View>
              ))}
          </View>
        </Section>
      ),
    );
  }

  return (
    <QueryView query={query} skeleton={{ rowCount: 2, rowHeight: 208, columnCount }}>
      {(disorders) =>
        disorders.length === 0 ? (
          <NoDisordersState cropId={cropId} />
        ) : (
          <View className="gap-2 px-gutter pt-2">
            <Button
              label={t('disorders.identifyBySymptom')}
              icon="eye-outline"
              variant="outline"
              onPress={() => navigation.popTo('Main', { screen: 'Identify', params: { cropId } })}
            />
            {renderGroups(disorders)}
          </View>
        )
      }
    </QueryView>
  );
}

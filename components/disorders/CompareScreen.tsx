import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { ScreenProps } from '@/navigation/routes';
import { useListDisordersQuery } from '@/store/api/generated/publicApi';

import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { ScreenHeader } from '../common/ScreenHeader';

import { Comparison } from './compare/Comparison';

export function CompareScreen({ route: { params } }: ScreenProps<'Compare'>): ReactElement {
  const { t } = useTranslation();
  const query = useListDisordersQuery({ cropId: params.cropId });
  return (
    <Screen>
      <ScreenHeader title={t('disorders.compare.title')} />
      <QueryView query={query} skeleton={{ rowCount: 2, rowHeight: 240, columnCount: 2 }}>
        {(disorders) => (
          <Comparison key={JSON.stringify(params)} {...params} disorders={disorders} />
        )}
      </QueryView>
    </Screen>
  );
}

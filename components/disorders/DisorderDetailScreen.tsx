import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { ScreenProps } from '@/navigation/routes';
import { useListDisordersQuery } from '@/store/api/generated/publicApi';

import { BackButton } from '../common/BackButton';
import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { WithdrawnState } from '../common/WithdrawnState';

import { DisorderDetail } from './DisorderDetail';

export function DisorderDetailScreen({ route }: ScreenProps<'DisorderDetail'>): ReactElement {
  const { cropId, disorderId } = route.params;
  const query = useListDisordersQuery({ cropId });
  const disorder = query.currentData?.find(({ id }) => id === disorderId);
  return (
    <Screen background={disorder ? 'specimen' : 'white'}>
      {!disorder && (
        <View className="px-gutter py-2">
          <BackButton />
        </View>
      )}
      <QueryView query={query} skeleton={{ rowCount: 3, rowHeight: 200 }}>
        {(disorders) =>
          disorder ? (
            <DisorderDetail
              disorder={disorder}
              cropDisorders={disorders}
              onRefresh={query.refetch}
            />
          ) : (
            <WithdrawnState />
          )
        }
      </QueryView>
    </Screen>
  );
}

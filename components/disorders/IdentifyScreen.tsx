import type { BottomTabScreenProps } from '@react-navigation/bottom-tabs';
import { skipToken } from '@reduxjs/toolkit/query';
import { useEffect, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import type { TabParamList } from '@/navigation/routes';
import { useListCropsQuery, useListDisordersQuery } from '@/store/api/generated/publicApi';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { cropChosen, selectIdentifierCropId } from '@/store/identifier/identifierSlice';

import { QueryView } from '../common/QueryView';
import { Screen } from '../common/Screen';
import { TabHeader } from '../common/ScreenHeader';
import { ScrollBody } from '../common/ScrollBody';

import { CropSwitcher } from './CropSwitcher';
import { DisorderFinder } from './DisorderFinder';
import { IdentifierIntro } from './IdentifierIntro';
import { NoDisordersState } from './NoDisordersState';
import { useGridColumnCount } from './useGridColumnCount';

export function IdentifyScreen({
  navigation,
  route,
}: BottomTabScreenProps<TabParamList, 'Identify'>): ReactElement {
  const { t } = useTranslation();
  const dispatch = useAppDispatch();
  const columnCount = useGridColumnCount();
  const linkedCropId = route.params?.cropId;
  const storedCropId = useAppSelector(selectIdentifierCropId);
  const cropsQuery = useListCropsQuery();
  const crops = cropsQuery.currentData ?? [];
  const crop = crops.find(({ id }) => id === (linkedCropId ?? storedCropId));
  const disordersQuery = useListDisordersQuery(crop ? { cropId: crop.id } : skipToken);
  const chooseCrop = (cropId: string): void => void dispatch(cropChosen(cropId));

  useEffect(() => {
    if (linkedCropId === undefined) return;
    dispatch(cropChosen(linkedCropId));
    navigation.setParams({ cropId: undefined });
  }, [linkedCropId, dispatch, navigation]);

  return (
    <Screen hasGrid>
      <TabHeader
        title={t('common.tabs.identify')}
        action={crop && <CropSwitcher crop={crop} onChoose={chooseCrop} />}
      />
      {crop ? (
        <QueryView
          key={crop.id}
          query={disordersQuery}
          skeleton={{ rowCount: 3, rowHeight: 200, columnCount }}
        >
          {(disorders) =>
            disorders.length > 0 ? (
              <DisorderFinder
                cropId={crop.id}
                disorders={disorders}
                onRefresh={disordersQuery.refetch}
              />
            ) : (
              <ScrollBody className="" onRefresh={disordersQuery.refetch}>
                <NoDisordersState cropId={crop.id} />
              </ScrollBody>
            )
          }
        </QueryView>
      ) : (
        <QueryView query={cropsQuery} skeleton={{ rowCount: 4, rowHeight: 108, columnCount: 3 }}>
          {() => (
            <IdentifierIntro crops={crops} onChoose={chooseCrop} onRefresh={cropsQuery.refetch} />
          )}
        </QueryView>
      )}
    </Screen>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useLocalize } from '@/i18n/useLanguage';
import type { ScreenProps } from '@/navigation/routes';
import {
  useListCropsQuery,
  useListDisordersQuery,
  useListProductsQuery,
  type IrrigationMode,
} from '@/store/api/generated/publicApi';
import { combineQueries } from '@/store/api/queries';

import { DetailLayout } from '../common/DetailLayout';
import { MissingRecordScreen } from '../common/MissingRecordScreen';
import { QueryView } from '../common/QueryView';
import { SegmentedControl } from '../common/SegmentedControl';
import { CropDisorders } from '../disorders/CropDisorders';
import { FavouriteButton } from '../favourites/FavouriteButton';
import { NutrientsTab } from '../nutrients/NutrientsTab';
import { IrrigationChoice } from '../recommendations/IrrigationChoice';
import { RecommendationTab } from '../recommendations/RecommendationTab';
import { useCropRecommendation } from '../recommendations/useCropRecommendation';
import { useField } from '../recommendations/useField';
import { useRegionRecommendations } from '../recommendations/useRegionRecommendations';

import { CropHeader } from './CropHeader';
import { getCropTint } from './getCropTint';

const TABS = ['recommendation', 'nutrients', 'disorders'] as const;

export function CropDetailScreen({ route, navigation }: ScreenProps<'CropDetail'>): ReactElement {
  const { t } = useTranslation();
  const localize = useLocalize();
  const { cropId, irrigationMode } = route.params;
  const tab = TABS.find((it) => it === route.params.tab) ?? 'recommendation';
  const crops = useListCropsQuery();
  const { refetch } = combineQueries({
    crops,
    products: useListProductsQuery(),
    recommendations: useRegionRecommendations(),
    disorders: useListDisordersQuery({ cropId }),
  });
  const { recommendation, hasIrrigationChoice } = useCropRecommendation(cropId, irrigationMode);
  const [, changeField] = useField(cropId);

  const crop = crops.currentData?.find(({ id }) => id === cropId);
  if (!crop) return <MissingRecordScreen title={t('crops.title')} query={crops} />;
  const name = localize(crop.name);

  function changeIrrigationMode(mode: IrrigationMode): void {
    changeField({ irrigationMode: mode });
    navigation.setParams({ irrigationMode: undefined });
  }

  const irrigationChoice = recommendation && (
    <IrrigationChoice
      mode={recommendation.irrigationMode}
      hasChoice={hasIrrigationChoice}
      onChange={changeIrrigationMode}
    />
  );
  const tabProps = { crop, recommendation, irrigationChoice };

  return (
    <DetailLayout
      title={name}
      tint={getCropTint(crop)}
      renderActions={() => <FavouriteButton kind="crop" id={cropId} name={name} />}
      header={<CropHeader crop={crop} />}
      onRefresh={refetch}
    >
      <View className="px-gutter py-3">
        <SegmentedControl
          options={TABS.map((value) => ({ value, label: t(`crops.tabs.${value}`) }))}
          value={tab}
          onChange={(value) => navigation.setParams({ tab: value })}
        />
      </View>
      {tab === 'recommendation' && <RecommendationTab key={cropId} {...tabProps} />}
      {tab === 'nutrients' && (
        <QueryView query={crops}>{() => <NutrientsTab key={cropId} {...tabProps} />}</QueryView>
      )}
      {tab === 'disorders' && <CropDisorders cropId={cropId} />}
    </DetailLayout>
  );
}

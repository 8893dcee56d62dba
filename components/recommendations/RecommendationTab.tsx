import type { ReactElement, ReactNode } from 'react';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import {
  useListProductsQuery,
  type CropResponse,
  type RecommendationResponse,
} from '@/store/api/generated/publicApi';
import { combineQueries } from '@/store/api/queries';

import { Button } from '../common/Button';
import { EmptyState } from '../common/EmptyState';
import { QueryView } from '../common/QueryView';
import { useCurrentRegion } from '../location/useCurrentRegion';

import { formatQuestionDraft } from './planText';
import { RecommendationPlan } from './RecommendationPlan';
import { useField } from './useField';
import { useLabelContext } from './useLabelContext';
import { useRegionRecommendations } from './useRegionRecommendations';

interface RecommendationTabProps {
  crop: CropResponse;
  recommendation: RecommendationResponse | undefined;
  irrigationChoice: ReactNode;
}

export function RecommendationTab({
  crop,
  recommendation,
  irrigationChoice,
}: RecommendationTabProps): ReactElement {
  const context = useLabelContext();
  const { t, localize } = context;
  const navigation = useAppNavigation();
  const { location, regionName, isRegionMissing } = useCurrentRegion();
  const [field] = useField(crop.id);
  const query = combineQueries({
    recommendations: useRegionRecommendations(),
    products: useListProductsQuery(),
  });

  const subject = {
    ...field,
    cropName: localize(crop.name),
    regionName,
    irrigationMode: recommendation?.irrigationMode,
  };
  const region = regionName || t('recommendations.yourRegion');
  const openLocationSetup = (): void => navigation.navigate('LocationSetup');

  if (!location?.regionId || isRegionMissing) {
    const cause = location ? 'noRegion' : 'noLocation';
    return (
      <EmptyState
        art="tractor"
        title={t(`recommendations.${cause}.title`)}
        message={t(`recommendations.${cause}.message`)}
      >
        <Button
          label={t(location ? 'recommendations.changeLocation' : 'recommendations.setLocation')}
          icon="location-outline"
          onPress={openLocationSetup}
        />
      </EmptyState>
    );
  }

  return (
    <QueryView
      query={query}
      skeleton={{ rowCount: 4, rowHeight: 110 }}
      offlineTitle={t('recommendations.notDownloaded', { region })}
    >
      {({ products }) =>
        recommendation ? (
          <RecommendationPlan
            recommendation={recommendation}
            products={products}
            subject={subject}
            irrigationChoice={irrigationChoice}
          />
        ) : (
          <EmptyState
            art="crops"
            title={t('recommendations.empty.title')}
            message={t('recommendations.empty.message', { region })}
          >
            <Button
              label={t('recommendations.empty.action')}
              icon="chatbubble-outline"
              onPress={() =>
                navigation.navigate('Conversation', {
                  draftText: formatQuestionDraft('request', subject, context),
                })
              }
            />
            <Button
              label={t('recommendations.changeLocation')}
              variant="outline"
              onPress={openLocationSetup}
            />
          </EmptyState>
        )
      }
    </QueryView>
  );
}

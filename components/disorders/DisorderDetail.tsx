import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { RefreshControl, ScrollView, View } from 'react-native';

import { listSimilarDisorders } from '@/domain/disorders';
import { useLocalize } from '@/i18n/useLanguage';
import { useAppNavigation } from '@/navigation/useAppNavigation';
import { usePageTitle } from '@/navigation/usePageTitle';
import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { usePullToRefresh } from '../common/usePullToRefresh';

import { AskRepresentativeBar } from './AskRepresentativeBar';
import { Correction } from './Correction';
import { DisorderGallery } from './DisorderGallery';
import { DisorderHeading } from './DisorderHeading';
import { DisorderNote } from './DisorderNote';
import { DisorderTopBar } from './DisorderTopBar';
import { LeafAnalysisCard } from './LeafAnalysisCard';
import { SimilarDisorderRow } from './SimilarDisorderRow';
import { useAskRepresentative } from './useAskRepresentative';
import { useDisorderName } from './useDisorderName';

/** The scroll offset past which the top bar is opaque, before any text passes under it. */
const OPAQUE_BAR_OFFSET = 140;

interface DisorderDetailProps {
  disorder: DisorderResponse;
  cropDisorders: DisorderResponse[];
  onRefresh: () => unknown;
}

export function DisorderDetail({
  disorder,
  cropDisorders,
  onRefresh,
}: DisorderDetailProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const localize = useLocalize();
  const name = useDisorderName()(disorder);
  const [isScrolled, setIsScrolled] = useState(false);
  const pullToRefresh = usePullToRefresh(onRefresh);
  const { id: disorderId, cropId } = disorder;
  const askRepresentative = useAskRepresentative(cropId);
  const similarDisorders = listSimilarDisorders(disorder, cropDisorders);
  usePageTitle(name);

  const openComparison = (other?: DisorderResponse): void =>
    navigation.push('Compare', { cropId, disorderId, otherDisorderId: other?.id });

  return (
    <View className="flex-1">
      <DisorderTopBar
        title={isScrolled ? name : undefined}
        onCompare={() => openComparison(similarDisorders[0])}
      />
      <ScrollView
        scrollEventThrottle={32}
        onScroll={({ nativeEvent }) =>
          setIsScrolled(nativeEvent.contentOffset.y > OPAQUE_BAR_OFFSET)
        }
        contentContainerClassName="grow"
        refreshControl={<RefreshControl {...pullToRefresh} />}
      >
        <DisorderGallery disorder={disorder} />
        <View className="grow gap-4 rounded-t-sheet bg-white p-gutter">
          <View className="gap-3">
            <DisorderHeading disorder={disorder} />
            <Text>{localize(disorder.description)}</Text>
          </View>
          <Correction disorder={disorder} />
          <DisorderNote
            disorder={disorder}
            field="managementAdvice"
            isProminent={disorder.kind === 'toxicity'}
          />
          <DisorderNote disorder={disorder} field="diagnosticCheck" />
          <DisorderNote disorder={disorder} field="favouringConditions" />
          <DisorderNote disorder={disorder} field="diseaseWarning" isProminent />
          {similarDisorders.length > 0 && (
            <Section title={t('disorders.detail.similar')}>
              <View className="gap-2">
                {similarDisorders.map((similar) => (
                  <SimilarDisorderRow
                    key={similar.id}
                    disorder={similar}
                    onCompare={() => openComparison(similar)}
                  />
                ))}
              </View>
            </Section>
          )}
          <LeafAnalysisCard />
        </View>
      </ScrollView>
      <AskRepresentativeBar onPress={() => askRepresentative({ suspects: [disorder] })} />
    </View>
  );
}

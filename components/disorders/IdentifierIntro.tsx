import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { useAppNavigation } from '@/navigation/useAppNavigation';
import type { CropResponse } from '@/store/api/generated/publicApi';

import { Art } from '../common/Art';
import { EmptyState } from '../common/EmptyState';
import { ScrollBody } from '../common/ScrollBody';
import { Section } from '../common/Section';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';
import { useCropColumnCount } from '../crops/useCropColumnCount';
import { AskRepresentativeButton } from '../representative/AskRepresentativeButton';

import { CropChooser } from './CropChooser';

interface IdentifierIntroProps {
  crops: CropResponse[];
  onChoose: (cropId: string) => void;
  onRefresh: () => unknown;
}

/** The Identify tab until a crop is chosen. */
export function IdentifierIntro({
  crops,
  onChoose,
  onRefresh,
}: IdentifierIntroProps): ReactElement {
  const { t } = useTranslation();
  const navigation = useAppNavigation();
  const isNarrow = useIsNarrow();
  const columnCount = useCropColumnCount();

  if (crops.length === 0) {
    return (
      <ScrollBody className="" onRefresh={onRefresh}>
        <EmptyState
          art="crops"
          title={t('crops.empty.title')}
          message={t('disorders.empty.message')}
        >
          <AskRepresentativeButton onPress={() => navigation.navigate('Conversation')} />
        </EmptyState>
      </ScrollBody>
    );
  }
  return (
    <ScrollBody className="gap-2 px-gutter pt-1" onRefresh={onRefresh}>
      <View className="flex-row items-center gap-2 rounded-card bg-specimen py-3 pl-4 pr-2">
        <View className="flex-1 gap-1">
          <Text variant="label">{t('disorders.crops.introTitle')}</Text>
          <Text variant="caption" color="secondary">
            {t('disorders.crops.introMessage')}
          </Text>
        </View>
        <Art name="identifierLeaf" size={isNarrow ? 76 : 108} />
      </View>
      <Section title={t('disorders.crops.choose')}>
        <CropChooser columnCount={columnCount} onChoose={onChoose} />
      </Section>
    </ScrollBody>
  );
}

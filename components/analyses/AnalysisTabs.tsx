import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable, View } from 'react-native';

import type { AnalysisKind } from '@/store/api/generated/publicApi';
import type { ArtName } from '@/theme/art';

import { ArtDisc } from '../common/Art';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

const ART_NAMES: Record<AnalysisKind, ArtName> = {
  soil: 'crops',
  plant: 'foliar',
  water: 'fertigation',
};

interface AnalysisTabsProps {
  kinds: AnalysisKind[];
  value: AnalysisKind;
  onChange: (kind: AnalysisKind) => void;
}

export function AnalysisTabs({ kinds, value, onChange }: AnalysisTabsProps): ReactElement {
  const { t } = useTranslation();
  const isNarrow = useIsNarrow();
  return (
    <View role="tablist" className="flex-row gap-2.5">
      {kinds.map((kind) => (
        <Pressable
          key={kind}
          role="tab"
          aria-selected={kind === value}
          onPress={() => onChange(kind)}
          className={`grow items-center gap-2 rounded-card border-2 py-3 active:opacity-70 ${isNarrow ? 'shrink px-1.5' : 'basis-0 px-0.5'} ${kind === value ? 'border-primary bg-primary-tint' : 'border-input bg-input'}`}
        >
          <ArtDisc name={ART_NAMES[kind]} size={isNarrow ? 52 : 64} />
          <Text variant={isNarrow ? 'small' : 'caption'} weight="bold" className="text-center">
            {t(`analyses.kinds.${kind}`)}
          </Text>
        </Pressable>
      ))}
    </View>
  );
}

import type { ReactElement } from 'react';
import ContentLoader, { Rect } from 'react-content-loader/native';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';
import { useReducedMotion } from 'react-native-reanimated';

import { colors } from '@/theme';

const GAP = 12;
const COLUMN_GAP_PERCENT = 3;

export interface SkeletonProps {
  rowCount?: number;
  rowHeight?: number;
  columnCount?: number;
}

/** A shimmering grid of blocks in the shape of the content that is loading. */
export function Skeleton({
  rowCount = 5,
  rowHeight = 76,
  columnCount = 1,
}: SkeletonProps): ReactElement {
  const { t } = useTranslation();
  const isMotionReduced = useReducedMotion();
  const stepPercent = (100 + COLUMN_GAP_PERCENT) / columnCount;
  return (
    <View
      accessible
      role="progressbar"
      aria-label={t('common.loading')}
      className="overflow-hidden px-gutter py-2"
    >
      <ContentLoader
        width="100%"
        height={rowCount * (rowHeight + GAP) - GAP}
        animate={!isMotionReduced}
        backgroundColor={colors.border}
        foregroundColor={colors.input}
      >
        {Array.from({ length: rowCount * columnCount }, (_, index) => (
          <Rect
            key={index}
            x={`${(index % columnCount) * stepPercent}%`}
            y={Math.floor(index / columnCount) * (rowHeight + GAP)}
            width={`${stepPercent - COLUMN_GAP_PERCENT}%`}
            height={rowHeight}
            rx={20}
          />
        ))}
      </ContentLoader>
    </View>
  );
}

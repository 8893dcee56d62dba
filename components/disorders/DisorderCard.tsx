import type { ReactElement } from 'react';
import { View } from 'react-native';

import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Card } from '../common/Card';
import { useIsNarrow } from '../common/useIsNarrow';

import { DisorderLabel } from './DisorderLabel';
import { DisorderThumbnail } from './DisorderThumbnail';
import { useOpenDisorder } from './useOpenDisorder';

/** A grid cell that opens Disorder Detail. */
export function DisorderCard({ disorder }: { disorder: DisorderResponse }): ReactElement {
  const openDisorder = useOpenDisorder();
  const isNarrow = useIsNarrow();
  return (
    <View className="grow p-1.5">
      <Card onPress={() => openDisorder(disorder)} className="grow">
        <DisorderThumbnail
          disorder={disorder}
          pictogramSize={84}
          className="aspect-[1.1] w-full rounded-t-[19px]"
        />
        <View className="flex-row px-2.5 py-2">
          <DisorderLabel disorder={disorder} hasBadge={!isNarrow} />
        </View>
      </Card>
    </View>
  );
}

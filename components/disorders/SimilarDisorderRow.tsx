import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { Pressable } from 'react-native';

import type { DisorderResponse } from '@/store/api/generated/publicApi';

import { Card } from '../common/Card';
import { Icon } from '../common/Icon';
import { Text } from '../common/Text';
import { useIsNarrow } from '../common/useIsNarrow';

import { DisorderLabel } from './DisorderLabel';
import { DisorderThumbnail } from './DisorderThumbnail';
import { useDisorderName } from './useDisorderName';
import { useOpenDisorder } from './useOpenDisorder';

interface SimilarDisorderRowProps {
  disorder: DisorderResponse;
  onCompare: () => void;
}

export function SimilarDisorderRow({ disorder, onCompare }: SimilarDisorderRowProps): ReactElement {
  const { t } = useTranslation();
  const name = useDisorderName()(disorder);
  const openDisorder = useOpenDisorder();
  const isNarrow = useIsNarrow();
  return (
    <Card className="flex-row items-center gap-2 p-2">
      <Pressable
        role="button"

        onPress={() => openDisorder(disorder)}
        className="flex-1 flex-row items-center gap-3 active:opacity-60"
      >
        <DisorderThumbnail disorder={disorder} className="h-14 w-14 rounded-tile" />
        <DisorderLabel disorder={disorder} />
      </Pressable>
      <Pressable
        role="button"
        aria-label={t('disorders.compare.with', { name })}
        onPress={onCompare}
        className="mr-1 min-h-11 min-w-11 flex-row items-center justify-center gap-1.5 rounded-full bg-input px-3 active:opacity-60"
      >
        <Icon name="swap-horizontal" size={18} color="primary" />
        {!isNarrow && (
          <Text variant="caption" weight="bold" color="primary">
            {t('disorders.compare.title')}
          </Text>
        )}
      </Pressable>
    </Card>
  );
}

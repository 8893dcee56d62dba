import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { EmptyState } from '../common/EmptyState';
import { AskRepresentativeButton } from '../representative/AskRepresentativeButton';

import { useAskRepresentative } from './useAskRepresentative';

export function NoDisordersState({ cropId }: { cropId: string }): ReactElement {
  const { t } = useTranslation();
  const askRepresentative = useAskRepresentative(cropId);
  return (
    <EmptyState
      art="identifier"
      title={t('disorders.empty.title')}
      message={t('disorders.empty.message')}
    >
      <AskRepresentativeButton onPress={() => askRepresentative()} />
    </EmptyState>
  );
}

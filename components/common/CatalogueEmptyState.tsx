import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from './Button';
import { EmptyState } from './EmptyState';

interface CatalogueEmptyStateProps {
  kind: 'crops' | 'products';
  /** False when there are records and the search matches none of them. */
  isCatalogueEmpty: boolean;
  onRefresh: () => unknown;
  onShowAll: () => void;
}

export function CatalogueEmptyState({
  kind,
  isCatalogueEmpty,
  onRefresh,
  onShowAll,
}: CatalogueEmptyStateProps): ReactElement {
  const { t } = useTranslation();
  return isCatalogueEmpty ? (
    <EmptyState
      art={kind === 'crops' ? 'crops' : 'tractor'}
      title={t(`${kind}.empty.title`)}
      message={t(`${kind}.empty.message`)}
    >
      <Button label={t(`${kind}.empty.action`)} icon="refresh" onPress={() => onRefresh()} />
    </EmptyState>
  ) : (
    <EmptyState
      art="identifier"
      title={t(`${kind}.noMatch.title`)}
      message={t(`${kind}.noMatch.message`)}
    >
      <Button label={t(`${kind}.noMatch.action`)} variant="outline" onPress={onShowAll} />
    </EmptyState>
  );
}

import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { Button } from '../../common/Button';
import { EmptyState } from '../../common/EmptyState';
import { ScrollBody } from '../../common/ScrollBody';
import { usePullToRefresh } from '../../common/usePullToRefresh';

export type InboxView = 'messages' | 'visits';

export function EmptyInbox({
  view,
  onRefresh,
}: {
  view: InboxView;
  onRefresh: () => unknown;
}): ReactElement {
  const { t } = useTranslation();
  const refresh = usePullToRefresh(onRefresh);
  return (
    <ScrollBody className="" onRefresh={onRefresh}>
      <EmptyState
        art={view === 'visits' ? 'tractor' : 'messages'}
        title={t(`representative.inbox.empty.${view}.title`)}
        message={t(`representative.inbox.empty.${view}.message`)}
      >
        <Button
          label={t('representative.inbox.refresh')}
          icon="refresh"
          variant="outline"
          isLoading={refresh.refreshing}
          onPress={refresh.onRefresh}
        />
      </EmptyState>
    </ScrollBody>
  );
}

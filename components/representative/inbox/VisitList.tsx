import { FlashList } from '@shopify/flash-list';
import { useMemo, useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';
import { View } from 'react-native';

import { groupVisits } from '@/domain/visits';
import type { UpdateVisitRequest, VisitResponse } from '@/store/api/generated/accountApi';
import { sizes } from '@/theme';

import { SectionHeader } from '../../common/Section';
import { useBottomPadding } from '../../common/useBottomPadding';
import { usePullToRefresh } from '../../common/usePullToRefresh';
import { FinishVisitDialog } from '../visits/FinishVisitDialog';
import { ScheduleVisitSheet } from '../visits/ScheduleVisitSheet';

import { EmptyInbox } from './EmptyInbox';
import { InboxVisitCard } from './InboxVisitCard';
import { useGrowerDescription } from './useGrowerDescription';

interface VisitListProps {
  visits: VisitResponse[];
  onRefresh: () => unknown;
}

interface StatusChange {
  visit: VisitResponse;
  status: UpdateVisitRequest['status'];
}

/** A representative's visits under the headings To schedule, Scheduled and Finished. */
export function VisitList({ visits, onRefresh }: VisitListProps): ReactElement {
  const { t } = useTranslation();
  const describeGrower = useGrowerDescription();
  const paddingBottom = useBottomPadding();
  const pullToRefresh = usePullToRefresh(onRefresh);
  const [change, setChange] = useState<StatusChange | null>(null);
  const rows = useMemo(
    () => groupVisits(visits).flatMap((group) => [group.name, ...group.visits]),
    [visits],
  );

  if (visits.length === 0) return <EmptyInbox view="visits" onRefresh={onRefresh} />;

  return (
    <>
      <FlashList
        data={rows}
        keyExtractor={(row) => (typeof row === 'string' ? row : row.id)}
        getItemType={(row) => typeof row}
        renderItem={({ item }) =>
          typeof item === 'string' ? (
            <SectionHeader title={t(`representative.visits.groups.${item}`)} />
          ) : (
            <View testID="visit" className="pb-3">
              <InboxVisitCard
                visit={item}
                details={describeGrower(item).details}
                onChangeStatus={(status) => setChange({ visit: item, status })}
              />
            </View>
          )
        }
        maintainVisibleContentPosition={{ disabled: true }}
        contentContainerStyle={{ paddingHorizontal: sizes.gutter, paddingBottom }}
        {...pullToRefresh}
      />
      {change && <StatusDialog {...change} onClose={() => setChange(null)} />}
    </>
  );
}

function StatusDialog({ status, ...props }: StatusChange & { onClose: () => void }): ReactElement {
  return status === 'scheduled' ? (
    <ScheduleVisitSheet {...props} />
  ) : (
    <FinishVisitDialog status={status} {...props} />
  );
}

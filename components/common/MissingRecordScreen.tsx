import type { ReactElement } from 'react';

import type { Query } from '@/store/api/queries';

import { QueryView } from './QueryView';
import { Screen } from './Screen';
import { ScreenHeader } from './ScreenHeader';
import { ScrollBody } from './ScrollBody';
import { Skeleton } from './Skeleton';
import { WithdrawnState } from './WithdrawnState';

interface MissingRecordScreenProps {
  title: string;
  /** The list in which the record was not found. */
  query: Query<unknown>;
}

/** Stands in for a detail screen while its list loads, has failed, or lacks the record. */
export function MissingRecordScreen({ title, query }: MissingRecordScreenProps): ReactElement {
  return (
    <Screen>
      <ScreenHeader title={title} />
      <ScrollBody className="">
        <QueryView query={query} skeleton={{ rowHeight: 110 }}>
          {() => (query.isFetching ? <Skeleton rowHeight={110} /> : <WithdrawnState />)}
        </QueryView>
      </ScrollBody>
    </Screen>
  );
}

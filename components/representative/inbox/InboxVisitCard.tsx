import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisitGroupName } from '@/domain/visits';
import type { UpdateVisitRequest, VisitResponse } from '@/store/api/generated/accountApi';

import { Button } from '../../common/Button';
import { VisitCard } from '../visits/VisitCard';

interface InboxVisitCardProps {
  visit: VisitResponse;
  details: string;
  onChangeStatus: (status: UpdateVisitRequest['status']) => void;
}

export function InboxVisitCard({
  visit,
  details,
  onChangeStatus,
}: InboxVisitCardProps): ReactElement {
  const { t } = useTranslation();
  const isScheduled = visit.status === 'scheduled';
  return (
    <VisitCard visit={visit} title={visit.grower.name} subtitle={details}>
      {getVisitGroupName(visit) !== 'finished' && (
        <>
          {isScheduled && (
            <Button
              label={t('representative.visits.complete')}
              icon="checkmark"
              isCompact
              className="w-full"
              onPress={() => onChangeStatus('done')}
            />
          )}
          <Button
            label={t(
              isScheduled ? 'representative.visits.reschedule' : 'representative.visits.schedule',
            )}
            icon={isScheduled ? undefined : 'calendar-outline'}
            variant={isScheduled ? 'outline' : 'dark'}
            isCompact
            className="grow"
            onPress={() => onChangeStatus('scheduled')}
          />
          <Button
            label={t('representative.visits.cancel')}
            variant="outline"
            isCompact
            className="grow"
            onPress={() => onChangeStatus('cancelled')}
          />
        </>
      )}
    </VisitCard>
  );
}

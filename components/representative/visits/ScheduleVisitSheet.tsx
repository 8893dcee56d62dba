import { useState, type ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { getVisitDateRange, toLocalDate, validateVisitDate } from '@/domain/visitDates';
import { getVisitDate } from '@/domain/visits';
import { useFormat } from '@/i18n/useFormat';
import type { VisitResponse } from '@/store/api/generated/accountApi';

import { Button } from '../../common/Button';
import { Card } from '../../common/Card';
import { Notice } from '../../common/Notice';
import { Sheet } from '../../common/Sheet';
import { SummaryRow } from '../ContactSummary';
import { GrowerAvatar } from '../inbox/GrowerAvatar';

import { useVisitErrors } from './useVisitErrors';
import { useVisitUpdate } from './useVisitUpdate';
import { VisitDateField } from './VisitDateField';

interface ScheduleVisitSheetProps {
  visit: VisitResponse;
  onClose: () => void;
}

/** Starts at the visit's date, or at today when that date has passed. */
export function ScheduleVisitSheet({ visit, onClose }: ScheduleVisitSheetProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { updateVisit, isSaving, errorMessage } = useVisitUpdate(visit.id, onClose);
  const [scheduledDate, setScheduledDate] = useState(() =>
    validateVisitDate(getVisitDate(visit)) ? getVisitDateRange().minDate : getVisitDate(visit),
  );
  const dateError = useVisitErrors().getDateError(scheduledDate);

  return (
    <Sheet isVisible title={t('representative.visits.scheduled.title')} onClose={onClose}>
      <Card className="flex-row p-3.5">
        <SummaryRow
          avatar={<GrowerAvatar name={visit.grower.name} />}
          caption={t('representative.visits.requestedFor', {
            date: formatDate(toLocalDate(visit.preferredDate), 'D MMM'),
          })}
          name={visit.grower.name}
        />
      </Card>
      <VisitDateField
        label={t('representative.visits.scheduled.date')}
        value={scheduledDate}
        error={dateError}
        onChange={setScheduledDate}
      />
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={t('representative.visits.scheduled.confirm')}
        className="mt-2"
        isLoading={isSaving}
        isDisabled={dateError !== undefined}
        onPress={() => updateVisit({ status: 'scheduled', scheduledDate })}
      />
    </Sheet>
  );
}

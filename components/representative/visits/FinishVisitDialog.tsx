import type { ReactElement } from 'react';
import { useTranslation } from 'react-i18next';

import { toLocalDate } from '@/domain/visitDates';
import { getVisitDate } from '@/domain/visits';
import { useFormat } from '@/i18n/useFormat';
import type { VisitResponse } from '@/store/api/generated/accountApi';

import { Button } from '../../common/Button';
import { Dialog } from '../../common/Dialog';
import { Notice } from '../../common/Notice';

import { useVisitUpdate } from './useVisitUpdate';

interface FinishVisitDialogProps {
  visit: VisitResponse;
  status: 'done' | 'cancelled';
  onClose: () => void;
}

/** Asks before setting a status that cannot be changed again. */
export function FinishVisitDialog({
  visit,
  status,
  onClose,
}: FinishVisitDialogProps): ReactElement {
  const { t } = useTranslation();
  const { formatDate } = useFormat();
  const { updateVisit, isSaving, errorMessage } = useVisitUpdate(visit.id, onClose);
  return (
    <Dialog
      isVisible
      art="tractor"
      title={t(`representative.visits.${status}.title`)}
      message={t(`representative.visits.${status}.message`, {
        name: visit.grower.name,
        date: formatDate(toLocalDate(getVisitDate(visit)), 'LL'),
      })}
      onClose={onClose}
    >
      {errorMessage ? <Notice tone="error" message={errorMessage} /> : null}
      <Button
        label={t(`representative.visits.${status}.confirm`)}
        variant={status === 'cancelled' ? 'danger' : 'dark'}
        isLoading={isSaving}
        onPress={() => updateVisit({ status })}
      />
      <Button
        label={t(`representative.visits.${status}.dismiss`)}
        variant="outline"
        onPress={onClose}
      />
    </Dialog>
  );
}

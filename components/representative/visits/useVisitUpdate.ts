import { useTranslation } from 'react-i18next';

import { getUtcOffsetMinutes } from '@/domain/visitDates';
import type { UpdateVisitRequest } from '@/store/api/generated/accountApi';
import { useUpdateVisitRequestMutation } from '@/store/visits/visitsApi';

import { showToast } from '../../common/Toast';

import { useVisitErrors } from './useVisitErrors';

interface VisitUpdate {
  updateVisit(request: UpdateVisitRequest): Promise<void>;
  isSaving: boolean;
  errorMessage?: string;
}

/** Changes a visit's status, and calls `onSaved` only once the server has stored the change. */
export function useVisitUpdate(visitId: string, onSaved: () => void): VisitUpdate {
  const { t } = useTranslation();
  const { getRequestError } = useVisitErrors();
  const [sendUpdate, { isLoading, error }] = useUpdateVisitRequestMutation();

  async function updateVisit(request: UpdateVisitRequest): Promise<void> {
    const updateVisitRequest = { ...request, utcOffsetMinutes: getUtcOffsetMinutes() };
    const result = await sendUpdate({ visitId, updateVisitRequest });
    if (result.error) return;
    showToast(t(`representative.visits.${request.status}.toast`));
    onSaved();
  }

  return { updateVisit, isSaving: isLoading, errorMessage: error && getRequestError(error) };
}

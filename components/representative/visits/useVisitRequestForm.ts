import { randomUUID } from 'expo-crypto';
import { useRef, useState } from 'react';

import { getCalendarDateFromToday, getUtcOffsetMinutes } from '@/domain/visitDates';
import { useAppDispatch, useAppSelector } from '@/store/hooks';
import { selectLocation } from '@/store/location/locationSlice';
import {
  selectVisitDraft,
  visitDraftChanged,
  visitDraftCleared,
  type VisitDraft,
} from '@/store/visits/visitDraftSlice';
import { useCreateVisitRequestMutation } from '@/store/visits/visitsApi';

import { useVisitErrors } from './useVisitErrors';

interface VisitRequestForm {
  draft: VisitDraft;
  errors: { date?: string; note?: string; request?: string };
  isSending: boolean;
  changeDraft(fields: Partial<Omit<VisitDraft, 'id'>>): void;
  sendRequest(): Promise<void>;
}

/** Every edit is stored, so neither leaving the screen nor a failed request loses it. */
export function useVisitRequestForm(onSent: () => void): VisitRequestForm {
  const dispatch = useAppDispatch();
  const regionId = useAppSelector(selectLocation)?.regionId;
  const { getDateError, getNoteError, getRequestError } = useVisitErrors();
  const [createVisit, { isLoading, isSuccess, error }] = useCreateVisitRequestMutation();
  // A second tap can arrive before the render that disables the button.
  const isPending = useRef(false);

  const [defaultDraft] = useState(() => ({
    id: randomUUID(),
    preferredDate: getCalendarDateFromToday(1),
    note: '',
  }));
  const draft = useAppSelector(selectVisitDraft) ?? defaultDraft;
  const errors = { date: getDateError(draft.preferredDate), note: getNoteError(draft.note) };

  async function sendRequest(): Promise<void> {
    if (isPending.current || errors.date || errors.note) return;
    isPending.current = true;
    dispatch(visitDraftChanged(draft));
    const result = await createVisit({
      createVisitRequest: { ...draft, regionId, utcOffsetMinutes: getUtcOffsetMinutes() },
    });
    isPending.current = false;
    if (result.error) return;
    dispatch(visitDraftCleared());
    onSent();
  }

  return {
    draft,
    errors: { ...errors, request: error && getRequestError(error) },
    isSending: isLoading || isSuccess,
    changeDraft: (fields) => {
      if (!isPending.current)
        dispatch(visitDraftChanged({ ...draft, ...fields, id: randomUUID() }));
    },
    sendRequest,
  };
}

import type { VisitResponse } from '@/store/api/generated/accountApi';

import { buildConversation } from './chat';

const { grower, representative, regionId, regionName } = buildConversation();

export const buildVisit = (fields: Partial<VisitResponse> = {}): VisitResponse => ({
  id: 'visit-1',
  grower,
  representative,
  regionId,
  regionName,
  preferredDate: '2027-01-14',
  scheduledDate: null,
  note: '',
  status: 'open',
  createdAt: '2027-01-10T09:00:00Z',
  updatedAt: '2027-01-10T09:00:00Z',
  ...fields,
});

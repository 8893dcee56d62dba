
import type { VisitResponse } from '@/store/api/generated/accountApi';

import { buildVisit } from '../factories/visit';

import type { FakeChatServer } from './FakeChatServer';
import { createErrorResponse, type FakeServer } from './FakeServer';


/** Visit requests, and the representative of the default region. No other region has one. */
export function addVisitRoutes(server: FakeServer, chat: FakeChatServer) {
  const { regionId, regionName, representative } = buildVisit();
  const visits = {
    contact: { regionId, regionName, representative },
    requests: [] as VisitResponse[],
    /** Stores `visit` and tells the connected users, as the other party's change does. */
    saveVisit(visit: VisitResponse) {
      visits.requests = [...visits.requests.filter(({ id }) => id !== visit.id), visit];
      const event = { visitId: visit.id, status: visit.status };
      chat.subscribers.forEach(({ events }) => events['visit:update'](event));
      return visit;
    },
  };
  const findVisit = (visitId: unknown) => visits.requests.find(({ id }) => id === visitId);

  server.addRoute('GET /representative', ({ params }) =>
    params.regionId === regionId ? visits.contact : { regionId: null, regionName: null, representative: null },
  );
  server.addRoute('GET /visit-requests', ({ token }) => {
    const userId = chat.findUserId(token);
    return visits.requests.filter((it) => [it.grower.id, it.representative?.id].includes(userId));
  });
  server.addRoute('POST /visit-requests', ({ body }) => findVisit(body.id) ?? visits.saveVisit(buildVisit(body)));
  server.addRoute('PATCH /visit-requests/:id', ({ params, body }) => {
    const visit = findVisit(params.id);
    if (!visit) return createErrorResponse(404, 'visit_not_found');
    const isFinished = visit.status === 'done' || visit.status === 'cancelled';
    if (isFinished && visit.status !== body.status) return createErrorResponse(409, 'visit_finished');
    return visits.saveVisit({ ...visit, ...body });
  });
  return visits;
}

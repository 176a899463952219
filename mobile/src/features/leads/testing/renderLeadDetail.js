import { buildLead } from '@leadlark/domain/testing/recordFactories';
import { ROUTES } from '../../../navigation/routeNames.js';
import { renderApp } from '../../../testing/renderApp.jsx';

export function renderLeadDetail({ lead = buildLead(), records, userId } = {}) {
  return renderApp({
    userId,
    records: { lead: [lead], ...records },
    route: { name: ROUTES.leadDetail, params: { leadId: lead.id } },
  });
}

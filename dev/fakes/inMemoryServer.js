import { MAX_BATCH_SIZE, MAX_PAGE_SIZE } from '@leadlark/domain/limits';
import { createInMemoryAdapter } from './inMemoryAdapter.js';
import { createInMemoryOrganization } from './inMemoryOrganization.js';

export function buildErrorResponse(status, code, details) {
  return { status, body: { error: { code, message: code, details, requestId: 'in-memory' } } };
}

/**
 * Serves `GET /sync` and `POST /sync/outbox` from Maps, with the domain engine of the real server.
 * It has no accounts: a user's access token is their user id. Other routes respond with 404 until a
 * handler is registered.
 */
export function createInMemoryServer({ pageSize = MAX_PAGE_SIZE } = {}) {
  const organizations = new Map();
  const requests = [];

  function getOrganization(orgId) {
    if (!organizations.has(orgId)) {
      organizations.set(orgId, createInMemoryOrganization(orgId));
    }
    return organizations.get(orgId);
  }

  function requireMembership(handleMemberRequest) {
    return request => {
      if (request.accessToken === null) {
        return buildErrorResponse(401, 'invalid_token');
      }
      const organization = getOrganization(request.orgId);
      const membership = organization
        .listRecords('membership')
        .find(({ userId }) => userId === request.accessToken);
      if (!membership || membership.departed) {
        return buildErrorResponse(403, 'membership_not_found');
      }
      if (!membership.active) {
        return buildErrorResponse(403, 'membership_deactivated');
      }
      return handleMemberRequest(request, organization, membership);
    };
  }

  function handlePull({ query }, organization, actor) {
    return { body: organization.pullChanges(actor, { ...query, pageSize }) };
  }

  function handlePush({ body: { items, sentAt } }, organization, actor) {
    if (!Array.isArray(items) || items.length > MAX_BATCH_SIZE) {
      return buildErrorResponse(400, 'validation_failed');
    }
    return { body: { results: items.map(item => organization.processItem(actor, item, sentAt)) } };
  }

  const syncHandlers = new Map([
    ['GET /sync', requireMembership(handlePull)],
    ['POST /sync/outbox', requireMembership(handlePush)],
  ]);
  const registeredHandlers = new Map();

  function handleRequest(request) {
    requests.push(request);
    const handler = registeredHandlers.get(request.route) ?? syncHandlers.get(request.route);
    return handler ? handler(request) : buildErrorResponse(404, 'route_not_found');
  }

  return {
    httpAdapter: createInMemoryAdapter(handleRequest),
    /** Every request so far, as `{ route, query, body, accessToken, orgId }`. */
    requests,
    /** Creates or replaces complete records, for example `{ lead: [lead] }`. */
    seedRecords(recordsByEntity) {
      for (const [entity, records] of Object.entries(recordsByEntity)) {
        for (const record of records) {
          const orgId = entity === 'organization' ? record.id : record.orgId;
          getOrganization(orgId).saveRecord(entity, record);
        }
      }
    },
    getRecords: entity =>
      [...organizations.values()].flatMap(organization => organization.listRecords(entity)),
    /**
     * Answers route, for example 'POST /auth/login', with handler(request), which returns
     * `{ status, body }`. It may override a sync route. Returns a function that removes it.
     */
    registerHandler(route, handler) {
      registeredHandlers.set(route, handler);
      return () => registeredHandlers.delete(route);
    },
  };
}

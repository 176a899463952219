import supertest from 'supertest';

/** Returns a supertest request. `actor` is any object with `accessToken` and optionally `orgId`. */
export function createRequest(url, method, path, actor = {}) {
  const client = supertest(url);
  return client[method.toLowerCase()](path).set({
    ...(actor.accessToken && { Authorization: `Bearer ${actor.accessToken}` }),
    ...(actor.orgId && { 'X-Org-Id': actor.orgId }),
  });
}

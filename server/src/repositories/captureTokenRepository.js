const TOKEN_COLUMNS = `id, org_id AS "orgId", token, assignee_ids AS "assigneeIds",
  lead_count AS "leadCount", created_at AS "createdAt"`;

export async function insertCaptureToken(database, { orgId, token, assigneeIds }) {
  const { rows } = await database.query(
    `INSERT INTO capture_tokens (org_id, token, assignee_ids) VALUES ($1, $2, $3)
     RETURNING ${TOKEN_COLUMNS}`,
    [orgId, token, assigneeIds],
  );
  return rows[0];
}

export async function listOrganizationCaptureTokens(database, orgId) {
  const { rows } = await database.query(
    `SELECT ${TOKEN_COLUMNS} FROM capture_tokens WHERE org_id = $1 ORDER BY created_at DESC`,
    [orgId],
  );
  return rows;
}

export async function findCaptureToken(database, token) {
  const { rows } = await database.query(
    `SELECT ${TOKEN_COLUMNS} FROM capture_tokens WHERE token = $1`,
    [token],
  );
  return rows[0] ?? null;
}

export async function updateCaptureTokenAssignees(database, { orgId, id, assigneeIds }) {
  const { rows } = await database.query(
    `UPDATE capture_tokens SET assignee_ids = $3 WHERE org_id = $1 AND id = $2
     RETURNING ${TOKEN_COLUMNS}`,
    [orgId, id, assigneeIds],
  );
  return rows[0] ?? null;
}

export async function incrementCaptureLeadCount(database, { orgId, id }) {
  await database.query(
    'UPDATE capture_tokens SET lead_count = lead_count + 1 WHERE org_id = $1 AND id = $2',
    [orgId, id],
  );
}

/** Returns false when the token does not exist. */
export async function deleteCaptureToken(database, { orgId, id }) {
  const { rowCount } = await database.query(
    'DELETE FROM capture_tokens WHERE org_id = $1 AND id = $2',
    [orgId, id],
  );
  return rowCount === 1;
}

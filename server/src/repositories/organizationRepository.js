const ORGANIZATION_COLUMNS = `organizations.id, name, owner_id AS "ownerId",
  default_country AS "defaultCountry", currency, time_zone AS "timeZone",
  invite_code AS "inviteCode", invite_expires_at AS "inviteExpiresAt",
  created_at AS "createdAt", updated_at AS "updatedAt"`;

export async function insertOrganization(database, { id, name, ownerId, timeZone, syncedAt }) {
  const { rows } = await database.query(
    `INSERT INTO organizations (id, name, owner_id, time_zone, synced_at)
     VALUES ($1, $2, $3, $4, $5)
     RETURNING ${ORGANIZATION_COLUMNS}`,
    [id, name, ownerId, timeZone, syncedAt],
  );
  return rows[0];
}

/** Returns the organizations in which the user is active, each with the user's role. */
export async function listUserOrganizations(database, userId) {
  const { rows } = await database.query(
    `SELECT ${ORGANIZATION_COLUMNS}, role
     FROM organizations JOIN memberships ON org_id = organizations.id
     WHERE user_id = $1 AND active
     ORDER BY lower(name), created_at`,
    [userId],
  );
  return rows;
}

/** Returns the user's own organizations that have another active member. */
export async function listOwnedTeamOrganizations(database, userId) {
  const { rows } = await database.query(
    `SELECT id, name FROM organizations
     WHERE owner_id = $1 AND EXISTS (
       SELECT FROM memberships WHERE org_id = organizations.id AND active AND user_id <> $1
     )
     ORDER BY lower(name)`,
    [userId],
  );
  return rows;
}

export async function findOrganizationById(database, orgId) {
  const { rows } = await database.query(
    `SELECT ${ORGANIZATION_COLUMNS} FROM organizations WHERE id = $1`,
    [orgId],
  );
  return rows[0] ?? null;
}

export async function findOrganizationByInviteCode(database, inviteCode) {
  const { rows } = await database.query(
    `SELECT ${ORGANIZATION_COLUMNS} FROM organizations
     WHERE invite_code = $1 AND invite_expires_at > now()`,
    [inviteCode],
  );
  return rows[0] ?? null;
}

export async function isInviteCodeTaken(database, inviteCode) {
  const { rowCount } = await database.query('SELECT FROM organizations WHERE invite_code = $1', [
    inviteCode,
  ]);
  return rowCount > 0;
}

export async function updateInviteCode(database, { orgId, inviteCode, inviteExpiresAt, syncedAt }) {
  await database.query(
    `UPDATE organizations SET invite_code = $2, invite_expires_at = $3, synced_at = $4
     WHERE id = $1`,
    [orgId, inviteCode, inviteExpiresAt, syncedAt],
  );
}

export async function updateOwner(database, { orgId, ownerId, syncedAt }) {
  const { rows } = await database.query(
    `UPDATE organizations SET owner_id = $2, synced_at = $3 WHERE id = $1
     RETURNING ${ORGANIZATION_COLUMNS}`,
    [orgId, ownerId, syncedAt],
  );
  return rows[0];
}

/** Every tenant table cascades from this row. */
export async function deleteOrganizationRow(database, orgId) {
  await database.query('DELETE FROM organizations WHERE id = $1', [orgId]);
}

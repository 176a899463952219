const MEMBERSHIP_COLUMNS = `id, org_id AS "orgId", user_id AS "userId", role, active, departed,
  display_name AS "displayName", email, joined_at AS "joinedAt"`;

export async function findMembershipByUserId(database, { orgId, userId }) {
  const { rows } = await database.query(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE org_id = $1 AND user_id = $2`,
    [orgId, userId],
  );
  return rows[0] ?? null;
}

export async function findMembershipById(database, { orgId, membershipId }) {
  const { rows } = await database.query(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE org_id = $1 AND id = $2`,
    [orgId, membershipId],
  );
  return rows[0] ?? null;
}

/** Returns the user's active and deactivated memberships. */
export async function listUserMemberships(database, userId) {
  const { rows } = await database.query(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE user_id = $1 AND NOT departed`,
    [userId],
  );
  return rows;
}

/** Inserts an active membership, or restores the row of a member who had left. */
export async function upsertMembership(database, { orgId, user, role, syncedAt }) {
  const { rows } = await database.query(
    `INSERT INTO memberships (org_id, user_id, role, display_name, email, synced_at)
     VALUES ($1, $2, $3, $4, $5, $6)
     ON CONFLICT (user_id, org_id) DO UPDATE
     SET role = $3, display_name = $4, email = $5, synced_at = $6, role_changed_at = $6,
       active = true, departed = false, joined_at = now()
     RETURNING ${MEMBERSHIP_COLUMNS}`,
    [orgId, user.id, role, user.displayName, user.email, syncedAt],
  );
  return rows[0];
}

export async function updateMembership(database, membership, syncedAt) {
  const { orgId, id, role, active, departed, displayName, email } = membership;
  const { rows } = await database.query(
    `UPDATE memberships
     SET role = $3, active = $4, departed = $5, display_name = $6, email = $7, synced_at = $8,
       role_changed_at = CASE WHEN role = $3 THEN role_changed_at ELSE $8 END
     WHERE org_id = $1 AND id = $2
     RETURNING ${MEMBERSHIP_COLUMNS}`,
    [orgId, id, role, active, departed, displayName, email, syncedAt],
  );
  return rows[0];
}

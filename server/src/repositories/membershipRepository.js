const MEMBERSHIP_COLUMNS = `id, org_id AS "orgId", user_id AS "userId", role, active, departed,
  display_name AS "displayName", email, joined_at AS "joinedAt"`;

export async function findMembershipByUserId(database, { orgId, userId }) {
  const { rows } = await database.query(
    `SELECT ${MEMBERSHIP_COLUMNS} FROM memberships WHERE org_id = $1 AND user_id = $2`,
    [orgId, userId],
  );
  return rows[0] ?? null;
}

/**
 * Counts the user's open follow-ups in all organizations: due before now, and before dayEndsAt. A
 * demoted manager can own follow-ups on unassigned leads outside their scope, which are not counted.
 */
export async function countDueFollowUps(database, { userId, now, dayEndsAt }) {
  const { rows } = await database.query(
    `SELECT count(*) FILTER (WHERE due_at >= $2)::integer AS "todayCount",
       count(*) FILTER (WHERE due_at < $2)::integer AS "overdueCount"
     FROM follow_ups
     JOIN memberships ON memberships.org_id = follow_ups.org_id AND user_id = owner_id
     JOIN leads ON leads.org_id = follow_ups.org_id AND leads.id = lead_id
     WHERE owner_id = $1 AND state = 'scheduled' AND due_at < $3
       AND active AND (role <> 'agent' OR $1 IN (assignee_id, created_by))`,
    [userId, now, dayEndsAt],
  );
  return rows[0];
}

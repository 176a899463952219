/** Counts the user's open follow-ups in all organizations: due before now, and before dayEndsAt. */
export async function countDueFollowUps(database, { userId, now, dayEndsAt }) {
  const { rows } = await database.query(
    `SELECT count(*) FILTER (WHERE due_at >= $2)::integer AS "todayCount",
       count(*) FILTER (WHERE due_at < $2)::integer AS "overdueCount"
     FROM follow_ups
     WHERE owner_id = $1 AND state = 'scheduled' AND due_at < $3
       AND org_id IN (SELECT org_id FROM memberships WHERE user_id = $1 AND active)`,
    [userId, now, dayEndsAt],
  );
  return rows[0];
}

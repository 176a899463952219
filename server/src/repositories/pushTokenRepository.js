/** A token that another user registered on the same installation moves to the session's user. */
export async function upsertPushToken(database, { token, sessionId }) {
  await database.query(
    `INSERT INTO push_tokens (token, user_id, session_id)
     SELECT $1, user_id, id FROM sessions WHERE id = $2 FOR KEY SHARE
     ON CONFLICT (token) DO UPDATE
     SET user_id = excluded.user_id, session_id = excluded.session_id, registered_at = now()
     WHERE push_tokens.session_id <> excluded.session_id`,
    [token, sessionId],
  );
}

export async function deletePushToken(database, { userId, token }) {
  await database.query('DELETE FROM push_tokens WHERE user_id = $1 AND token = $2', [
    userId,
    token,
  ]);
}

export async function listPushTokens(database, userId) {
  const { rows } = await database.query(
    'SELECT token FROM push_tokens WHERE user_id = $1 ORDER BY registered_at',
    [userId],
  );
  return rows.map(row => row.token);
}

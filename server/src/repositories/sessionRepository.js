/**
 * Returns the session id, or null when passwordHash is no longer the user's. That stops a login
 * that overlaps a password reset from outliving it.
 */
export async function insertSession(database, { userId, passwordHash }) {
  const { rows } = await database.query(
    `INSERT INTO sessions (user_id)
     SELECT id FROM users WHERE id = $1 AND password_hash = $2 FOR SHARE
     RETURNING id`,
    [userId, passwordHash],
  );
  return rows[0]?.id ?? null;
}

/** Returns the session of an unexpired refresh token, or null, and locks the session's row. */
export async function lockSessionByTokenHash(client, tokenHash) {
  const { rows } = await client.query(
    `SELECT sessions.id AS "sessionId", user_id AS "userId",
       last_used_token_hash AS "lastUsedTokenHash", parent_token_hash AS "parentTokenHash"
     FROM refresh_tokens JOIN sessions ON sessions.id = session_id
     WHERE token_hash = $1 AND expires_at > now()
     FOR UPDATE OF sessions`,
    [tokenHash],
  );
  return rows[0] ?? null;
}

export async function recordTokenUse(database, { sessionId, tokenHash }) {
  await database.query('UPDATE sessions SET last_used_token_hash = $2 WHERE id = $1', [
    sessionId,
    tokenHash,
  ]);
}

export async function insertRefreshToken(
  database,
  { sessionId, tokenHash, parentTokenHash, ttlDays },
) {
  await database.query(
    `INSERT INTO refresh_tokens (session_id, token_hash, parent_token_hash, expires_at)
     VALUES ($1, $2, $3, now() + make_interval(days => $4))`,
    [sessionId, tokenHash, parentTokenHash, ttlDays],
  );
}

export async function deleteSessionByTokenHash(database, tokenHash) {
  await database.query(
    'DELETE FROM sessions WHERE id = (SELECT session_id FROM refresh_tokens WHERE token_hash = $1)',
    [tokenHash],
  );
}

export async function deleteUserSessions(database, { userId, exceptSessionId = null }) {
  await database.query('DELETE FROM sessions WHERE user_id = $1 AND id IS DISTINCT FROM $2', [
    userId,
    exceptSessionId,
  ]);
}

export async function deleteExpiredSessions(database) {
  await database.query('DELETE FROM refresh_tokens WHERE expires_at <= now()');
  await database.query(
    `DELETE FROM sessions
     WHERE NOT EXISTS (SELECT FROM refresh_tokens WHERE session_id = sessions.id)`,
  );
}

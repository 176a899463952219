const USER_COLUMNS = 'id, email, display_name AS "displayName", created_at AS "createdAt"';

/** Returns null when the email already has an account. */
export async function insertUser(database, { email, displayName, passwordHash }) {
  const { rows } = await database.query(
    `INSERT INTO users (email, display_name, password_hash) VALUES ($1, $2, $3)
     ON CONFLICT (email) DO NOTHING
     RETURNING ${USER_COLUMNS}`,
    [email, displayName, passwordHash],
  );
  return rows[0] ?? null;
}

export async function findUserBySessionId(database, sessionId) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = (SELECT user_id FROM sessions WHERE id = $1)`,
    [sessionId],
  );
  return rows[0] ?? null;
}

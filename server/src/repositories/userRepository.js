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

/** Returns { user, passwordHash }, or null. */
export async function findCredentialsByEmail(database, email) {
  const { rows } = await database.query(
    `SELECT ${USER_COLUMNS}, password_hash AS "passwordHash" FROM users WHERE email = $1`,
    [email],
  );
  if (rows.length === 0) {
    return null;
  }
  const { passwordHash, ...user } = rows[0];
  return { user, passwordHash };
}

/** Returns the user, or null, and locks the row until the transaction ends. */
export async function lockUser(client, userId) {
  const { rows } = await client.query(
    `SELECT ${USER_COLUMNS} FROM users WHERE id = $1 FOR NO KEY UPDATE`,
    [userId],
  );
  return rows[0] ?? null;
}

export async function updateDisplayName(database, { userId, displayName }) {
  await database.query('UPDATE users SET display_name = $2 WHERE id = $1', [userId, displayName]);
}

export async function updatePasswordHash(database, { userId, passwordHash }) {
  await database.query('UPDATE users SET password_hash = $2 WHERE id = $1', [userId, passwordHash]);
}

export async function deleteUser(database, userId) {
  await database.query('DELETE FROM users WHERE id = $1', [userId]);
}

export async function insertResetToken(database, { userId, tokenHash, ttlMinutes }) {
  await database.query(
    `INSERT INTO password_reset_tokens (user_id, token_hash, expires_at)
     VALUES ($1, $2, now() + make_interval(mins => $3))`,
    [userId, tokenHash, ttlMinutes],
  );
}

/** Returns { userId, email } for an unexpired token, or null. */
export async function findResetToken(database, tokenHash) {
  const { rows } = await database.query(
    `SELECT user_id AS "userId", email
     FROM password_reset_tokens JOIN users ON users.id = user_id
     WHERE token_hash = $1 AND expires_at > now()`,
    [tokenHash],
  );
  return rows[0] ?? null;
}

export async function deleteUserResetTokens(database, userId) {
  await database.query('DELETE FROM password_reset_tokens WHERE user_id = $1', [userId]);
}

export async function deleteExpiredResetTokens(database) {
  await database.query('DELETE FROM password_reset_tokens WHERE expires_at <= now()');
}

export async function countUsers(pool) {
  const { rows } = await pool.query('SELECT count(*)::integer AS "userCount" FROM users');
  return rows[0].userCount;
}

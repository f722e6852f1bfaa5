const USER_COLUMNS =
  'id, email, display_name, push_enabled, coins, theme_id, titles, selected_title, referral_code, created_at';

/** Returns the new user, or null when `email` is already registered. */
export function createUser(client, { email, passwordHash, displayName }) {
  return client.queryRow(
    `insert into users (email, password_hash, display_name) values ($1, $2, $3)
     on conflict (email) do nothing returning ${USER_COLUMNS}`,
    [email, passwordHash, displayName],
  );
}

export function findUser(client, userId) {
  return client.queryRow(`select ${USER_COLUMNS} from users where id = $1`, [userId]);
}

export function findUserByEmail(client, email) {
  return client.queryRow(`select ${USER_COLUMNS} from users where email = $1`, [email]);
}

export function updateUser(client, userId, { displayName, pushEnabled }) {
  return client.queryRow(
    `update users set display_name = coalesce($2, display_name), push_enabled = coalesce($3, push_enabled)
     where id = $1 returning ${USER_COLUMNS}`,
    [userId, displayName, pushEnabled],
  );
}

export async function getPasswordHash(client, userId) {
  const { passwordHash } = await client.queryRow('select password_hash from users where id = $1', [userId]);
  return passwordHash;
}

/** Returns whether a user has these credentials, and keeps them unchanged until `client`'s transaction ends. */
export async function lockCredentials(client, { email, passwordHash }) {
  const { rowCount } = await client.query('select from users where email = $1 and password_hash = $2 for share', [
    email,
    passwordHash,
  ]);
  return rowCount > 0;
}

export async function setPasswordHash(client, userId, passwordHash) {
  await client.query('update users set password_hash = $2 where id = $1', [userId, passwordHash]);
}

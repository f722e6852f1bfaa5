/**
 * Serializes the writers of the members' rows until `client`'s transaction ends. Call it before the first write: the
 * update trigger of a synced row takes the same lock, but only after the row's, which can deadlock.
 */
export async function lockMembers(client, userIds) {
  await client.query('select id from users where id = any($1) order by id for no key update', [userIds]);
}

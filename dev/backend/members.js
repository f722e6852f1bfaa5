import { randomBytes } from 'node:crypto';
import { readdir } from 'node:fs/promises';
import { once } from 'es-toolkit';
import { hashPassword } from '../../server/auth/passwords.js';
import { createSession } from '../../server/auth/sessions.js';
import { createUser, findUser } from '../../server/users/queries.js';
import { DEMO_PASSWORD } from '../demo/credentials.js';
import { createCaller } from './createCaller.js';
import { runQueuedJobs } from './runQueuedJobs.js';

const SEED_DIRECTORY = new URL('../demo/member/', import.meta.url);

const getDemoPasswordHash = once(() => hashPassword(DEMO_PASSWORD));

/** Creates a member with no data and returns `{ token, user }`. */
export async function createMember(app, { email, displayName = '示範會員' } = {}) {
  const user = await createUser(app.db, {
    email: email ?? `member-${randomBytes(4).toString('hex')}@piaoji.example`,
    displayName,
    passwordHash: await getDemoPasswordHash(),
  });
  return { token: await createSession(app.db, user.id), user };
}

/** Creates a member, runs each seed in dev/demo/member/ and its jobs in name order, and returns `{ token, user }`. */
export async function createSeededMember(app, profile) {
  const { token, user } = await createMember(app, profile);
  const fileNames = (await readdir(SEED_DIRECTORY)).filter((fileName) => fileName.endsWith('.js')).sort();
  try {
    for (const fileName of fileNames) {
      const { default: seedMember } = await import(new URL(fileName, SEED_DIRECTORY).href);
      await seedMember({ app, user, token, api: createCaller(app, token) });
      await runQueuedJobs(app);
    }
  } catch (error) {
    await app.db.query('delete from users where id = $1', [user.id]);
    throw error;
  }
  return { token, user: await findUser(app.db, user.id) };
}

import { Mutex } from 'es-toolkit';
import { z } from 'zod';
import { createSession } from '../../server/auth/sessions.js';
import { findUserByEmail } from '../../server/users/queries.js';
import { createMember, createSeededMember } from '../backend/members.js';
import { DEMO_EMAIL } from '../demo/credentials.js';

const demoMemberSchema = z.object({ isFresh: z.boolean().optional() }).nullish();
const profileSchema = z.object({ email: z.string(), displayName: z.string() }).partial().nullish();

export default async function registerMemberRoutes(app) {
  const seedMutex = new Mutex();

  async function signInDemoMember() {
    await seedMutex.acquire();
    try {
      const user = await findUserByEmail(app.db, DEMO_EMAIL);
      if (!user) return await createSeededMember(app, { email: DEMO_EMAIL });
      return { token: await createSession(app.db, user.id), user };
    } finally {
      seedMutex.release();
    }
  }

  app.post('/dev/demo-member', { config: { isPublic: true }, schema: { body: demoMemberSchema } }, (request) =>
    request.body?.isFresh ? createSeededMember(app) : signInDemoMember(),
  );

  app.post('/dev/members', { config: { isPublic: true }, schema: { body: profileSchema } }, (request) =>
    createMember(app, { ...request.body }),
  );

  app.get('/dev/mail', { config: { isPublic: true } }, async () => ({ messages: app.mailer.messages }));
}

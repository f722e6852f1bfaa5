import { z } from 'zod';
import { credentialsSchema, registrationSchema } from '../../domain/accounts.js';
import { userSchema } from '../users/userSchema.js';
import { getBearerToken } from './authentication.js';
import { registerMember, signIn } from './credentials.js';
import { deleteSession } from './sessions.js';

const sessionSchema = z.object({ token: z.string(), user: userSchema });
// Mobile carriers put many subscribers behind one IP address, so the strict limits are per e-mail address.
const PUBLIC_ROUTE_CONFIG = { isPublic: true, rateLimit: { max: 60, timeWindow: '15 minutes' } };

export default async function registerAuthRoutes(app) {
  app.post(
    '/auth/register',
    {
      config: PUBLIC_ROUTE_CONFIG,
      schema: { summary: 'Create an account', body: registrationSchema, response: { 200: sessionSchema } },
    },
    (request) => registerMember(app.db, request.body),
  );

  app.post(
    '/auth/login',
    {
      config: PUBLIC_ROUTE_CONFIG,
      schema: { summary: 'Sign in', body: credentialsSchema, response: { 200: sessionSchema } },
    },
    (request) => signIn(app.db, request.body),
  );

  app.post(
    '/auth/logout',
    { schema: { summary: 'Revoke the bearer token', response: { 204: z.undefined() } } },
    async (request, reply) => {
      await deleteSession(app.db, getBearerToken(request));
      return reply.code(204).send();
    },
  );
}

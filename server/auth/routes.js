import { z } from 'zod';
import { credentialsSchema, registrationSchema } from '../../domain/accounts.js';
import { sessionSchema } from '../users/userSchema.js';
import { getBearerToken } from './authentication.js';
import { CREDENTIAL_ROUTE_CONFIG, registerMember, signIn } from './credentials.js';
import { deleteSession } from './sessions.js';

export default async function registerAuthRoutes(app) {
  app.post(
    '/auth/register',
    {
      config: CREDENTIAL_ROUTE_CONFIG,
      schema: { summary: 'Create an account', body: registrationSchema, response: { 200: sessionSchema } },
    },
    (request) => registerMember(app.db, request.body),
  );

  app.post(
    '/auth/login',
    {
      config: CREDENTIAL_ROUTE_CONFIG,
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

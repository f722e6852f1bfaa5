import { z } from 'zod';
import { passwordChangeSchema, passwordResetSchema, resetCodeRequestSchema } from '../../domain/accounts.js';
import { getBearerToken } from '../auth/authentication.js';
import { CREDENTIAL_ROUTE_CONFIG } from '../auth/credentials.js';
import { sessionSchema } from '../users/userSchema.js';
import { changePassword } from './changePassword.js';
import { resetPassword, sendResetCode } from './passwordReset.js';

export default async function registerPasswordRoutes(app) {
  app.post(
    '/auth/change-password',
    {
      config: { rateLimit: { max: 10, timeWindow: '15 minutes' } },
      schema: {
        summary: 'Change the password and sign out the other devices',
        body: passwordChangeSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await changePassword(app.db, { ...request.body, userId: request.userId, token: getBearerToken(request) });
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset-code',
    {
      config: CREDENTIAL_ROUTE_CONFIG,
      schema: {
        summary: 'Mail a password reset code, if the address is registered',
        body: resetCodeRequestSchema,
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await sendResetCode(app, request.body);
      return reply.code(204).send();
    },
  );

  app.post(
    '/auth/reset-password',
    {
      config: CREDENTIAL_ROUTE_CONFIG,
      schema: {
        summary: 'Set the password with a mailed code, sign out every device and sign in',
        body: passwordResetSchema,
        response: { 200: sessionSchema },
      },
    },
    (request) => resetPassword(app.db, request.body),
  );
}

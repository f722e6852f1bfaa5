import { userChangesSchema } from '../../domain/accounts.js';
import { findUser, updateUser } from './queries.js';
import { userSchema } from './userSchema.js';

export default async function registerUserRoutes(app) {
  app.get('/me', { schema: { summary: 'Get the signed-in member', response: { 200: userSchema } } }, (request) =>
    findUser(app.db, request.userId),
  );

  app.patch(
    '/me',
    {
      schema: {
        summary: 'Change the display name or the push setting',
        body: userChangesSchema,
        response: { 200: userSchema },
      },
    },
    (request) => updateUser(app.db, request.userId, request.body),
  );
}

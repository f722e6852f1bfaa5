import { z } from 'zod';
import { deleteUserSessions } from '../auth/sessions.js';
import { DELETE_USERS_JOB } from './jobs.js';

export default async function registerDeletionRoutes(app) {
  app.post(
    '/deletion-requests',
    {
      schema: {
        summary: 'Close the account at once and queue the deletion of its data',
        response: { 202: z.object({ requestedAt: z.iso.datetime() }) },
      },
    },
    async (request, reply) => {
      const deletionRequest = await app.db.runTransaction(async (client) => {
        await deleteUserSessions(client, request.userId);
        await app.jobs.send(DELETE_USERS_JOB, {}, { client });
        return client.queryRow(
          `update users set email = null, deletion_requested_at = now() where id = $1
           returning deletion_requested_at as requested_at`,
          [request.userId],
        );
      });
      return reply.code(202).send(deletionRequest);
    },
  );
}

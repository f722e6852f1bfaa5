import { z } from 'zod';
import { deleteUserSessions } from '../auth/sessions.js';
import { DELETE_USERS_JOB } from './jobs.js';

async function closeAccount(jobs, client, userId) {
  // First, so that a sign-in in progress either fails or has its session deleted below.
  const deletionRequest = await client.queryRow(
    `update users set email = null, deletion_requested_at = now() where id = $1
     returning deletion_requested_at as requested_at`,
    [userId],
  );
  await deleteUserSessions(client, userId);
  await jobs.send(DELETE_USERS_JOB, {}, { client });
  return deletionRequest;
}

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
      const deletionRequest = await app.db.runTransaction((client) => closeAccount(app.jobs, client, request.userId));
      return reply.code(202).send(deletionRequest);
    },
  );
}

import { z } from 'zod';

const LIST_LIMIT = 100;

const notificationSchema = z.object({
  id: z.int(),
  userId: z.uuid(),
  type: z.enum(['carrierImport', 'win', 'drawUpdate']),
  payload: z.looseObject({}),
  read: z.boolean(),
  createdAt: z.iso.datetime(),
});

export default async function registerNotificationRoutes(app) {
  app.get(
    '/notifications',
    {
      schema: {
        summary: `List the latest ${LIST_LIMIT} notifications, newest first`,
        querystring: z.object({ unreadOnly: z.stringbool().optional() }),
        response: { 200: z.object({ notifications: z.array(notificationSchema) }) },
      },
    },
    async (request) => {
      const { rows } = await app.db.query(
        `select id, user_id, type, payload, read, created_at from notifications
         where user_id = $1 and not (read and $2) order by id desc limit $3`,
        [request.userId, Boolean(request.query.unreadOnly), LIST_LIMIT],
      );
      return { notifications: rows };
    },
  );

  app.post(
    '/notifications/read',
    {
      schema: {
        summary: 'Mark notifications as read',
        body: z.object({ ids: z.array(z.int()).max(LIST_LIMIT) }),
        response: { 204: z.undefined() },
      },
    },
    async (request, reply) => {
      await app.db.query('update notifications set read = true where user_id = $1 and id = any($2)', [
        request.userId,
        request.body.ids,
      ]);
      return reply.code(204).send();
    },
  );
}

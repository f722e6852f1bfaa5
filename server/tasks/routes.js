import { z } from 'zod';
import { localizedTextSchema, RECURRENCES, TASK_KINDS } from '../../domain/rewards/catalog.js';
import { payoutSchema } from '../coins/payoutSchema.js';
import { ApiError } from '../core/errors.js';
import { idempotencyHeadersSchema, runIdempotentTransaction } from '../core/idempotency.js';
import { claimTask, listMemberTasks } from './memberTasks.js';
import { listTitles } from './queries.js';

const taskSchema = z.object({
  id: z.string(),
  kind: z.enum(TASK_KINDS),
  title: localizedTextSchema,
  target: z.int(),
  progress: z.int(),
  contribution: z.int().describe("The member's own events"),
  rewardCoins: z.int(),
  rewardTitle: z.string().nullable(),
  state: z.enum(['open', 'done', 'claimed']),
  recurrence: z.enum(RECURRENCES),
  endDate: z.iso.date().nullable(),
  category: z.string().nullable(),
  source: z.string().nullable(),
  recentInvoiceCount: z.int().nullable().describe('The invoices in `category` for which the task is recommended'),
});
const titleSchema = z.object({ id: z.string(), name: localizedTextSchema });
const titleSelectionSchema = z.object({ titleId: z.string().max(64).nullable() });

export default async function registerTaskRoutes(app) {
  app.get(
    '/tasks',
    {
      schema: {
        summary: "List the member's tasks with their progress, and the titles",
        response: { 200: z.object({ tasks: z.array(taskSchema), titles: z.array(titleSchema) }) },
      },
    },
    async ({ userId }) => ({ tasks: await listMemberTasks(app.db, userId), titles: await listTitles(app.db, userId) }),
  );

  app.post(
    '/tasks/:taskId/claim',
    {
      schema: {
        summary: "Claim a done task's coins and title",
        headers: idempotencyHeadersSchema,
        params: z.object({ taskId: z.string() }),
        response: { 200: payoutSchema.extend({ hasNewTitle: z.boolean() }) },
      },
    },
    (request) =>
      runIdempotentTransaction(request, (client) => claimTask(client, request.userId, request.params.taskId)),
  );

  app.put(
    '/me/title',
    {
      schema: {
        summary: 'Show one of the earned titles, or none',
        body: titleSelectionSchema,
        response: { 200: titleSelectionSchema },
      },
    },
    async ({ userId, body }) => {
      const { rowCount } = await app.db.query(
        'update users set selected_title = $2 where id = $1 and ($2::text is null or $2 = any(titles))',
        [userId, body.titleId],
      );
      if (rowCount === 0) throw new ApiError(403, 'TITLE_NOT_OWNED', `title "${body.titleId}" is not earned`);
      return body;
    },
  );
}

import { z } from 'zod';
import { runQueuedJobs } from '../backend/runQueuedJobs.js';

const bodySchema = z
  .object({ name: z.string(), data: z.looseObject({}), includeDelayed: z.boolean() })
  .partial()
  .nullish();

export default async function registerJobRoutes(app) {
  // Enqueues the job `name`, if given, and responds when no due job is left.
  app.post('/dev/run-jobs', { config: { isPublic: true }, schema: { body: bodySchema } }, async (request) => {
    const { name, data, includeDelayed } = request.body ?? {};
    if (name) await app.jobs.send(name, data);
    await runQueuedJobs(app, { includeDelayed });
    return {};
  });
}

import { deleteExpiredMediaFiles } from './mediaFiles.js';

export default async function registerMediaJobs(app) {
  app.jobs.define({ name: 'delete-expired-media', cron: '43 * * * *', handler: () => deleteExpiredMediaFiles(app.db) });
}

import { createPlatformClient } from '../clients/platform/createPlatformClient.js';
import { runWithPlatformAccount, VerifyCodeRequiredError } from '../mobileBarcode/platformAccount.js';
import { fetchDetails } from './fetchDetails.js';
import { importInvoices } from './importInvoices.js';
import { DETAILS_JOB, IMPORT_JOB } from './requestImport.js';

const IMPORT_INTERVAL = '6 hours';
const WORKER_COUNT = 2;
// Below pg-boss's default of 0, so that a member who asks for an import does not wait behind the schedule.
const SCHEDULED_PRIORITY = -1;

export default async function registerCarrierImportJobs(app) {
  if (!app.capabilities.carrier) return;
  const platform = createPlatformClient({ config: app.config, log: app.log });

  async function runForMember(userId, runStep) {
    try {
      await runWithPlatformAccount(app, userId, (account) => runStep(app, platform, account));
    } catch (error) {
      // A retry cannot help: the member's next verification code queues a new import.
      if (!(error instanceof VerifyCodeRequiredError)) throw error;
    }
  }

  async function runImport({ userId }) {
    try {
      await runForMember(userId, importInvoices);
    } catch (error) {
      await app.db.query(
        "update mobile_barcodes set import_status = 'failed' where user_id = $1 and encrypted_verify_code is not null",
        [userId],
      );
      throw error;
    }
  }

  async function scheduleImports() {
    const { rows } = await app.db.query(
      `select user_id from mobile_barcodes
       where encrypted_verify_code is not null and coalesce(last_imported_at < now() - $1::interval, true)`,
      [IMPORT_INTERVAL],
    );
    // `isScheduled` keeps a waiting scheduled job from deduplicating one that the member asks for.
    for (const { userId } of rows) {
      await app.jobs.send(IMPORT_JOB, { userId, isScheduled: true }, { priority: SCHEDULED_PRIORITY });
    }
  }

  app.jobs.define({ name: IMPORT_JOB, concurrency: WORKER_COUNT, handler: runImport });
  app.jobs.define({
    name: DETAILS_JOB,
    concurrency: WORKER_COUNT,
    handler: ({ userId }) => runForMember(userId, fetchDetails),
  });
  app.jobs.define({ name: 'carrier.schedule-imports', cron: '20 * * * *', handler: scheduleImports });
}

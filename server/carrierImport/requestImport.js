export const IMPORT_JOB = 'carrier.import';
export const DETAILS_JOB = 'carrier.fetch-details';

/** Queues an import with `client`'s transaction. Resolves to false when the member has no verification code. */
export async function requestImport(jobs, client, userId) {
  const { rowCount } = await client.query(
    "update mobile_barcodes set import_status = 'importing' where user_id = $1 and encrypted_verify_code is not null",
    [userId],
  );
  if (rowCount > 0) await jobs.send(IMPORT_JOB, { userId }, { client });
  return rowCount > 0;
}

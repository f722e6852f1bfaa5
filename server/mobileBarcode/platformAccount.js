// A platform account is a member's barcode with its verification code, as read at one moment. Every encryption gives
// different bytes, so `encryptedVerifyCode` also tells whether the member has changed either of them since.
import { hasPlatformCode, PLATFORM_CODES } from '../clients/platform/errors.js';
import { ApiError } from '../core/errors.js';
import { lockMembers } from '../users/lockMembers.js';
import { decryptVerifyCode } from './verifyCodeCipher.js';

/** The member has no verification code that the platform accepts, or has replaced it during the operation. */
export class VerifyCodeRequiredError extends ApiError {
  constructor() {
    super(409, 'VERIFY_CODE_REQUIRED', 'the current verifyCode of the mobile barcode is required');
  }
}

async function loadPlatformAccount({ db, config, log }, userId) {
  const row = await db.queryRow(
    `select code, encrypted_verify_code from mobile_barcodes join users on users.id = user_id
     where user_id = $1 and encrypted_verify_code is not null and deletion_requested_at is null`,
    [userId],
  );
  if (!row) throw new VerifyCodeRequiredError();
  const { code: barcode, encryptedVerifyCode } = row;
  const verifyCode = decryptVerifyCode(config.encryptionKey, userId, encryptedVerifyCode);
  if (verifyCode === null) {
    // The stored code is kept, so that restoring the previous key resumes the imports.
    log.error({ userId }, 'verification code does not match ENCRYPTION_KEY');
    throw new VerifyCodeRequiredError();
  }
  return { userId, barcode, encryptedVerifyCode, credentials: { uuid: userId, barcode, verifyCode } };
}

/** Runs `callback(client)` in a transaction that holds the member's lock, provided that `account` is still current. */
export function runAccountTransaction(db, { userId, encryptedVerifyCode }, callback) {
  return db.runTransaction(async (client) => {
    await lockMembers(client, [userId]);
    const { rowCount } = await client.query(
      'select from mobile_barcodes where user_id = $1 and encrypted_verify_code = $2 for no key update',
      [userId, encryptedVerifyCode],
    );
    if (rowCount === 0) throw new VerifyCodeRequiredError();
    return callback(client);
  });
}

function rejectVerifyCode(db, account) {
  return runAccountTransaction(db, account, async (client) => {
    await client.query(
      "update mobile_barcodes set encrypted_verify_code = null, import_status = 'rejected' where user_id = $1",
      [account.userId],
    );
    await client.query(
      `update carriers set status = 'failed', failure_reason = 'verifyCodeRejected'
       where user_id = $1 and status = 'linking'`,
      [account.userId],
    );
  });
}

/** Runs `callback(account)`. When the platform refuses the verification code, deletes it, which stops all polling. */
export async function runWithPlatformAccount(app, userId, callback) {
  const account = await loadPlatformAccount(app, userId);
  try {
    return await callback(account);
  } catch (error) {
    if (!hasPlatformCode(error, PLATFORM_CODES.wrongVerifyCode, PLATFORM_CODES.barcodeNotFound)) throw error;
    await rejectVerifyCode(app.db, account);
    throw new VerifyCodeRequiredError();
  }
}

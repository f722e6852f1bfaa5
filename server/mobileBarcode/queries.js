import { decryptVerifyCode } from './verifyCodeCipher.js';

/** A verification code that ENCRYPTION_KEY cannot decrypt is reported as rejected, so that the app asks for it. */
export async function findMobileBarcode({ db, config: { encryptionKey } }, userId) {
  const row = await db.queryRow(
    'select user_id, code, encrypted_verify_code, import_status, last_imported_at from mobile_barcodes where user_id = $1',
    [userId],
  );
  if (!row) return null;
  const { encryptedVerifyCode, ...barcode } = row;
  if (encryptedVerifyCode && encryptionKey && !decryptVerifyCode(encryptionKey, userId, encryptedVerifyCode)) {
    return { ...barcode, verifyCodeStored: false, importStatus: 'rejected' };
  }
  return { ...barcode, verifyCodeStored: encryptedVerifyCode !== null };
}

/** Another `code` than the stored one discards the verification code and the import state. */
export async function saveMobileBarcode(client, userId, code) {
  await client.query('delete from mobile_barcodes where user_id = $1 and code <> $2', [userId, code]);
  await client.query('insert into mobile_barcodes (user_id, code) values ($1, $2) on conflict do nothing', [
    userId,
    code,
  ]);
}

export async function storeVerifyCode(client, userId, encryptedVerifyCode) {
  await client.query(
    "update mobile_barcodes set encrypted_verify_code = $2, import_status = 'idle' where user_id = $1",
    [userId, encryptedVerifyCode],
  );
}

export async function deleteVerifyCode(client, userId) {
  await client.query(
    "update mobile_barcodes set encrypted_verify_code = null, import_status = 'off' where user_id = $1",
    [userId],
  );
}

export async function deleteMobileBarcode(client, userId) {
  await client.query('delete from mobile_barcodes where user_id = $1', [userId]);
}

/** Returns the storage key of a value that all accounts on the device share. */
export function getDeviceKey(name) {
  return `piaoji/device/${name}`;
}

/** Returns the storage key of a value of one account. `eraseAccountData` removes every such key. */
export function getAccountKey(accountId, name) {
  return `piaoji/accounts/${accountId}/${name}`;
}

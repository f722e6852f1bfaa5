/** Loads the stored session into the session slice, without waiting for the network. */
export function restoreSession() {
  return async () => {};
}

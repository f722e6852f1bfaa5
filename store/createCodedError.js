/** Creates an error whose `code` the screens translate, like that of a server error. */
export function createCodedError(code, message) {
  return Object.assign(new Error(message), { code });
}

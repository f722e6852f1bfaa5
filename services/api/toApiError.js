const TIMEOUT_ERROR_CODES = ['ECONNABORTED', 'ETIMEDOUT'];

/** Converts an axios error to a serializable `{ status, code, message }`. `status` is null without a response. */
export function toApiError({ response, code, message }) {
  if (!response) {
    return { status: null, code: TIMEOUT_ERROR_CODES.includes(code) ? 'TIMEOUT' : 'NETWORK_ERROR', message };
  }
  // A proxy's error page has no JSON body.
  const body = typeof response.data?.code === 'string' ? response.data : { code: 'INTERNAL_ERROR', message };
  return { ...body, status: response.status };
}

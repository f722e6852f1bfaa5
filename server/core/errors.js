const ERROR_CODE_PATTERN = /^[A-Z][A-Z0-9_]+$/;
const CODES_BY_STATUS = { 404: 'NOT_FOUND', 413: 'PAYLOAD_TOO_LARGE', 415: 'UNSUPPORTED_MEDIA_TYPE' };
// PostgreSQL raises these for U+0000 in a text and in a JSON value.
const UNSTORABLE_TEXT_SQLSTATES = ['22021', '22P05'];

/** An error whose `code` and `message` are sent to the client. The app translates `code`. */
export class ApiError extends Error {
  constructor(statusCode, code, message) {
    super(message);
    this.name = 'ApiError';
    this.statusCode = statusCode;
    this.code = code;
  }
}

/** Returns the ApiError that describes `error` to the client, or null when `error` is a fault of the server. */
function convertToApiError(error) {
  if (error instanceof ApiError) return error;
  if (error.validation) {
    const [{ instancePath, message }] = error.validation;
    const code = ERROR_CODE_PATTERN.test(message) ? message : 'INVALID_REQUEST';
    return new ApiError(400, code, `${error.validationContext}${instancePath}: ${message}`);
  }
  if (UNSTORABLE_TEXT_SQLSTATES.includes(error.code)) {
    return new ApiError(400, 'INVALID_REQUEST', 'text must not contain U+0000');
  }
  if (String(error.code).startsWith('FST_') && error.statusCode < 500) {
    return new ApiError(error.statusCode, CODES_BY_STATUS[error.statusCode] ?? 'INVALID_REQUEST', error.message);
  }
  return null;
}

export function handleError(error, request, reply) {
  const apiError = convertToApiError(error);
  if (apiError) return reply.code(apiError.statusCode).send({ code: apiError.code, message: apiError.message });
  request.log.error({ err: error }, 'request failed');
  return reply.code(500).send({ code: 'INTERNAL_ERROR', message: 'internal server error' });
}

export function handleNotFound() {
  throw new ApiError(404, 'NOT_FOUND', 'no route matches the method and path');
}

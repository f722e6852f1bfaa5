import pg from 'pg';

const DATA_EXCEPTION_SQLSTATE_CLASS = '22';

/** Logs the route pattern instead of the URL, whose path and query can hold a member's data. */
function serializeRequest(request) {
  return { method: request.method, route: request.routeOptions?.url };
}

/** JSON.parse and PostgreSQL's data exceptions quote the offending input in their messages. */
function isMessageSensitive(error) {
  if (error instanceof pg.DatabaseError) return error.code.startsWith(DATA_EXCEPTION_SQLSTATE_CLASS);
  return error.name === 'SyntaxError';
}

/** Logs a fixed set of properties: others, such as pg's `detail`, hold row values or credentials. */
function serializeError(error) {
  return {
    type: error.name,
    code: error.code,
    message: isMessageSensitive(error) ? '[redacted]' : error.message,
    stack: error.stack?.match(/^ +at .*$/gm)?.join('\n'),
    cause: error.cause ? serializeError(error.cause) : undefined,
  };
}

export const logSerializers = { req: serializeRequest, err: serializeError };

/** Turns whatever went wrong into the API's one error shape. */
import { Problem, notFound } from '@couple-wallet/core/problem';

// Any other Problem is bad input, which is a 400.
const STATUS_BY_CODE = {
  unauthorized: 401,
  bad_credentials: 401,
  wrong_password: 403,
  forbidden: 403,
  not_linked: 403,
  signup_closed: 403,
  not_found: 404,
  email_taken: 409,
  tracker_taken: 409,
  couple_changed: 409,
  category_in_use: 409,
  category_fixed: 409,
  key_reused: 409,
  used: 409,
  full: 409,
  expired: 410,
  too_large: 413,
  file_too_large: 413,
  file_too_long: 413,
  bad_content_type: 415,
  too_many_attempts: 429,
  too_many_requests: 429,
  import_busy: 429,
  server_error: 500,
  database_unavailable: 503,
  disk_full: 507,
};

// SQLite's codes, PostgreSQL's classes 08, 53 and 57, and the system's own.
const DISK_FULL = /^(SQLITE_FULL|53100|ENOSPC|EDQUOT)$/;
const DATABASE_LOST =
  /^(SQLITE_(IOERR|BUSY|LOCKED|CANTOPEN|READONLY|CORRUPT)|(08|53|57)...$|55000|55P03|3D000|25006|25P03|E(CONN|PIPE|TIMEDOUT|HOSTUNREACH|NETUNREACH|NOTFOUND|AI_AGAIN))/;
// The PostgreSQL driver gives these no code.
const CONNECTION_LOST = /Connection terminated|trying to connect|not queryable|been discarded/;

function problemFor(error) {
  if (error instanceof Problem) return error;
  if (error.statusCode === 413) return new Problem('too_large', 'The request is too large');
  if (error.statusCode === 415) {
    return new Problem('bad_content_type', 'This call does not take that Content-Type');
  }
  if (error.statusCode === 404) return notFound();
  if (error.statusCode < 500) return new Problem('bad_request', error.message);
  if (DISK_FULL.test(error.code)) {
    return new Problem('disk_full', "The server's disk is full, so nothing was saved");
  }
  if (DATABASE_LOST.test(error.code) || CONNECTION_LOST.test(error.message)) {
    return new Problem('database_unavailable', 'The server cannot use its database just now');
  }
  return new Problem('server_error', 'Something went wrong on the server');
}

/** What may be logged of an error. Its message and details can quote a user's data. */
export const loggable = (error) => ({
  type: error.name,
  code: error.code,
  at: error.stack?.split('\n').filter((line) => line.startsWith('    at ')),
});

/** Fastify's error handler. */
export function sendError(error, request, reply) {
  const problem = problemFor(error);
  const { code, message, field, params, status = STATUS_BY_CODE[code] ?? 400 } = problem;
  if (status >= 500) {
    const route = `${request.method} ${request.routeOptions.url}`;
    request.log.error({ route, cause: loggable(error) }, message);
  }
  if (params?.retryAfter) reply.header('Retry-After', params.retryAfter);
  const details = params && Object.keys(params).length > 0 ? params : undefined;
  reply.code(status).type('application/json; charset=utf-8');
  reply.send({ error: { code, message, field, params: details } });
}

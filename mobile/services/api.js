/** Calls to the couple's server. Every failure is thrown as a Problem. */
import { Problem } from '@couple-wallet/core/problem';

const TIMEOUT_MS = 15_000;
const TRY_AGAIN_STATUSES = [401, 408, 429];

/** The Problem in one of our server's error replies. `refused` means that a retry cannot help. */
function problemFromReply(status, body) {
  const { code = 'unreachable', message, field, params } = body?.error ?? {};
  const refused = Boolean(body?.error) && status < 500 && !TRY_AGAIN_STATUSES.includes(status);
  return Object.assign(new Problem(code, message, { field, params }), { status, refused });
}

/**
 * The body of the server's reply.
 * @param connection `{server, token, onServerTime}`
 * @param options as axios takes them
 */
export async function request({ server, token, onServerTime }, options) {
  const config = {
    baseURL: server,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    ...options,
    headers: { ...options.headers, ...(token && { Authorization: `Bearer ${token}` }) },
  };
  // Home needs no call, so axios stays out of the script that loads before it.
  const response = await import('axios')
    .then(({ default: axios }) => axios(config))
    .catch((error) => {
      throw new Problem(error.code === 'ETIMEDOUT' ? 'timeout' : 'unreachable', error.message);
    });
  // Only our server sends this header, so a proxy or a hotel's login page is never taken for it.
  const serverTime = Number(response.headers['server-time']);
  if (!serverTime) throw new Problem('unreachable', 'The reply did not come from the server');
  onServerTime(serverTime);
  if (response.status >= 300) throw problemFromReply(response.status, response.data);
  return response.data;
}

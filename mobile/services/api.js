/** Calls to the couple's server. Every failure is thrown as a Problem. */
import { Problem } from '@couple-wallet/core/problem';
import { FORMAT } from '@couple-wallet/core/records/format';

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
 * @param connection `{server, token, onReply}`
 * @param options as axios takes them
 */
export async function request({ server, token, onReply }, options) {
  const config = {
    baseURL: server,
    timeout: TIMEOUT_MS,
    transitional: { clarifyTimeoutError: true },
    validateStatus: null,
    ...options,
    headers: {
      'App-Format': FORMAT,
      ...options.headers,
      ...(token && { Authorization: `Bearer ${token}` }),
    },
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
  onReply({ time: serverTime, format: Number(response.headers['server-format'] ?? 1) });
  const { status, data } = response;
  if (status >= 300) throw problemFromReply(status, data);
  // axios hands over the bare text of JSON that it cannot parse, as when a proxy cuts a reply short.
  if (status !== 204 && !options.responseType && typeof data !== 'object') {
    throw new Problem('unreachable', 'The reply was cut short');
  }
  return data;
}

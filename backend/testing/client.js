/** Calls a running server over HTTP, as a stranger or as a signed-in user. */
import { randomUUID } from 'node:crypto';

/** The password of an account whose test gives it none. */
export const PASSWORD = 'correct horse battery';

/**
 * `call(method, path, body?, headers?)` gives `{status, headers, body}`; a string or bytes are sent
 * as they are. `get`, `post`, `put`, `patch` and `delete` give the body, and throw on an error.
 */
export function createClient(url, token) {
  async function call(method, path, body, headers) {
    const raw = typeof body === 'string' || body instanceof Uint8Array;
    const response = await fetch(url + path, {
      method,
      body: raw ? body : JSON.stringify(body),
      headers: {
        ...(token && { Authorization: `Bearer ${token}` }),
        ...(body !== undefined && {
          'Content-Type':
            body instanceof Uint8Array ? 'application/octet-stream' : 'application/json',
        }),
        ...headers,
      },
    });
    const isJson = response.headers.get('Content-Type')?.startsWith('application/json');
    const text = await response.text();
    return {
      status: response.status,
      headers: response.headers,
      body: isJson && text ? JSON.parse(text) : text,
    };
  }

  const succeed = (method) => async (path, body, headers) => {
    const reply = await call(method, path, body, headers);
    if (reply.status < 300) return reply.body;
    const message = `${method} ${path}: ${reply.status} ${JSON.stringify(reply.body)}`;
    throw Object.assign(new Error(message), reply.body.error, { message, status: reply.status });
  };
  const verbs = ['get', 'post', 'put', 'patch', 'delete'];
  return { call, ...Object.fromEntries(verbs.map((verb) => [verb, succeed(verb.toUpperCase())])) };
}

/** A new user's client, with their `{id, email, password, token, recoveryCode}`. */
export async function signUp(url, options = {}) {
  const { email = `${randomUUID()}@example.com`, password = PASSWORD, ...rest } = options;
  const { timezone = 'Asia/Tokyo', displayName = 'Someone', isTracker = false } = rest;
  const { token, user, recoveryCode } = await createClient(url).post('/auth/signup', {
    email,
    password,
    timezone,
  });
  const client = createClient(url, token);
  await client.patch('/me', { displayName, isTracker });
  return { ...client, id: user.id, email, password, token, recoveryCode };
}

/** Links two users. Returns `{coupleId, categories}`, the categories' ids by name. */
export async function link(creator, joiner) {
  const { code } = await creator.post('/couples/invite');
  const { couple } = await joiner.post('/couples/join', { code });
  const { items } = await creator.get('/categories');
  const categories = Object.fromEntries(items.map(({ name, id }) => [name, id]));
  return { coupleId: couple.id, categories };
}

/** A linked couple, `{a, b, coupleId, categories}`. Unless told otherwise, `a` is the tracker. */
export async function linkCouple(url, options = {}) {
  const a = await signUp(url, { displayName: 'Aoi', isTracker: true, ...options.a });
  const b = await signUp(url, { displayName: 'Ben', ...options.b });
  return { a, b, ...(await link(a, b)) };
}

/** Reads the server's settings from the environment, and refuses wrong ones by name. */
import { isIP } from 'node:net';
import path from 'node:path';
import { fileURLToPath } from 'node:url';
import { Problem } from '@couple-wallet/core/problem';
import envPaths from 'env-paths';

const WEB_DIR = fileURLToPath(new URL('../../mobile/dist', import.meta.url));
const PROXY_RANGES = ['loopback', 'linklocal', 'uniquelocal'];

/** The refusal of a setting. It never quotes the value, which may hold a password. */
export const badSetting = (name, reason) => new Problem('bad_setting', `${name} ${reason}.`);

/** Whether some text is the address of a PostgreSQL database. */
export const isPostgresUrl = (text) => /^postgres(ql)?:\/\//.test(text);

function isProxy(entry) {
  const [, address, bits = 1] = /^([^/]*)(?:\/(\d+))?$/.exec(entry) ?? [];
  const longest = { 4: 32, 6: 128 }[isIP(address)];
  return PROXY_RANGES.includes(entry) || (bits >= 1 && bits <= longest);
}

const proxiesIn = (text) => text.split(',').map((entry) => entry.trim());

const RULES = {
  PORT: [(text) => /^\d+$/.test(text) && text <= 65535, 'a whole number from 0 to 65535'],
  DATABASE_URL: [isPostgresUrl, 'an address like postgres://user:password@host/database'],
  SMTP_URL: [
    (text) => /^smtps?:\/\/./.test(text) && URL.canParse(text),
    'an address like smtps://user:password@host',
  ],
  MAIL_FROM: [(text) => /^.+@.+$/.test(text), 'an e-mail address'],
  SIGN_UP: [(text) => ['open', 'closed'].includes(text), '"open" or "closed"'],
  RATE_LIMIT: [(text) => ['on', 'off'].includes(text), '"on" or "off"'],
  TRUST_PROXY: [
    (text) => proxiesIn(text).every(isProxy),
    `a list of addresses, ranges like 10.0.0.0/8, or ${PROXY_RANGES.join(', ')}`,
  ],
};

/** The settings as `createApp` takes them, with `port`, `host`, `dataDir`, `databaseUrl`, `tls`. */
export function readSettings(environment = process.env) {
  // Compose and .env files give an unused setting as empty text.
  const given = Object.fromEntries(Object.entries(environment).filter(([, value]) => value));
  for (const [name, [fits, expected]] of Object.entries(RULES)) {
    if (name in given && !fits(given[name])) throw badSetting(name, `must be ${expected}`);
  }
  if ('TLS_CERT' in given !== 'TLS_KEY' in given) {
    throw badSetting('TLS_CERT and TLS_KEY', 'must be set together');
  }
  return {
    port: Number(given.PORT ?? 4300),
    host: given.HOST ?? '127.0.0.1',
    dataDir: path.resolve(given.DATA_DIR ?? envPaths('couple-wallet', { suffix: '' }).data),
    databaseUrl: given.DATABASE_URL,
    tls: given.TLS_CERT && { certFile: given.TLS_CERT, keyFile: given.TLS_KEY },
    trustProxy: given.TRUST_PROXY && proxiesIn(given.TRUST_PROXY),
    signUp: given.SIGN_UP && given.SIGN_UP === 'open',
    rateLimit: given.RATE_LIMIT !== 'off',
    smtpUrl: given.SMTP_URL,
    mailFrom: given.MAIL_FROM,
    webDir: WEB_DIR,
    logger: { level: 'warn' },
  };
}

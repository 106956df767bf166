/** Assembles the server from its features, around a database and a clock. */
import { setMaxListeners } from 'node:events';
import compress from '@fastify/compress';
import { Problem } from '@couple-wallet/core/problem';
import Fastify, { LogController } from 'fastify';
import { authRoutes } from './auth/routes.js';
import { createContext } from './context.js';
import { coupleRoutes } from './couples/routes.js';
import { dateRoutes } from './dates/routes.js';
import { feedRoutes } from './feed/routes.js';
import { healthRoutes } from './health/routes.js';
import { describeApi } from './http/description.js';
import { sendError } from './http/errors.js';
import { addHeaders, stampReply } from './http/headers.js';
import { BODY_LIMIT, readInput } from './http/input.js';
import { requireSessions } from './http/session.js';
import { limitRequests } from './http/throttle.js';
import { photoRoutes } from './photos/routes.js';
import { settingsRoutes } from './settings/routes.js';
import { syncRoutes } from './sync/routes.js';
import { transferRoutes } from './transfer/routes.js';
import { scheduleUpkeep } from './upkeep.js';
import { walletRoutes } from './wallet/routes.js';
import { webApp } from './web/webApp.js';

const LONGEST_UPLOAD_MS = 60 * 60_000;

// Each is a Fastify plugin whose options are the context; see context.js.
const FEATURES = [
  authRoutes,
  coupleRoutes,
  walletRoutes,
  dateRoutes,
  photoRoutes,
  healthRoutes,
  settingsRoutes,
  feedRoutes,
  syncRoutes,
  transferRoutes,
];

/** Gives the app `closing`, a signal that fires as it begins to shut down. */
function signalClosing(app) {
  const controller = new AbortController();
  setMaxListeners(0, controller.signal);
  app.decorate('closing', controller.signal);
  app.addHook('preClose', async () => controller.abort());
}

/**
 * The Fastify app, not yet listening. Whoever opened the database closes it, after the app.
 * @param options `{database, now, settings}`. The settings are `{storageLimit, webDir, https,
 *   trustProxy, allowedOrigins, signUp, rateLimit, requestsAMinute, smtpUrl, mailFrom, logger}`, all
 *   optional. `signUp` is true for anyone, false for nobody, or unset for the invited. `rateLimit` is
 *   on unless false.
 */
export async function createApp(options) {
  const context = createContext(options);
  const { now, settings } = context;
  const app = Fastify({
    https: settings.https,
    trustProxy: settings.trustProxy,
    logger: settings.logger,
    // A request's line holds its caller's address and the ids of their records.
    logController: new LogController({ disableRequestLogging: true }),
    bodyLimit: BODY_LIMIT,
    requestTimeout: LONGEST_UPLOAD_MS,
    frameworkErrors: (error, request, reply) => sendError(error, request, stampReply(reply, now)),
  });
  signalClosing(app);
  app.setErrorHandler(sendError);
  app.setNotFoundHandler(async () => {
    throw new Problem('not_found', 'There is no such call');
  });
  readInput(app);
  await addHeaders(app, context);
  requireSessions(app, context);
  if (settings.webDir) await app.register(webApp, { root: settings.webDir });

  await app.register(compress, { global: false, globalDecompression: false });
  if (settings.rateLimit !== false) await limitRequests(app, settings);
  await describeApi(app, context);
  for (const feature of FEATURES) app.register(feature, context);
  scheduleUpkeep(app, context);
  return app;
}

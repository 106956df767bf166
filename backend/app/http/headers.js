/** The headers on every reply: security, caching, the server's clock, and CORS where it is set. */
import { FORMAT } from '@couple-wallet/core/records/format';
import cors from '@fastify/cors';
import helmet from 'helmet';

const SELF = "'self'";

const setSecurityHeaders = helmet({
  contentSecurityPolicy: {
    useDefaults: false,
    directives: {
      defaultSrc: [SELF],
      // React Native for Web writes its styles into the page.
      styleSrc: [SELF, "'unsafe-inline'"],
      imgSrc: [SELF, 'data:', 'blob:'],
      objectSrc: ["'none'"],
      baseUri: [SELF],
      formAction: [SELF],
      frameAncestors: ["'none'"],
    },
  },
  // Browsers ignore this over plain HTTP. Other sites under the operator's domain are not ours.
  strictTransportSecurity: { includeSubDomains: false },
  xFrameOptions: { action: 'deny' },
});

/** Tells the phone the time and the format, and that the reply is the server's own and not a proxy's. */
export const stampReply = (reply, now) =>
  reply.header('Server-Time', String(now())).header('Server-Format', String(FORMAT));

/** Adds the hook that sets the headers. */
export async function addHeaders(app, { now, settings }) {
  app.addHook('onSend', (request, reply, payload, done) => {
    stampReply(reply, now);
    if (!request.routeOptions.config.web) reply.header('Cache-Control', 'no-store');
    // A connection left open after its last reply would hold up the shutdown.
    if (app.closing.aborted) reply.header('Connection', 'close');
    setSecurityHeaders(request.raw, reply.raw, done);
  });
  if (settings.allowedOrigins) {
    await app.register(cors, {
      origin: settings.allowedOrigins,
      methods: ['GET', 'POST', 'PUT', 'PATCH', 'DELETE'],
      exposedHeaders: ['Server-Time', 'Server-Format', 'Retry-After', 'Content-Disposition'],
      maxAge: 600,
    });
  }
}

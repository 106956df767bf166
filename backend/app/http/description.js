/** What the server says of itself: its version, and an OpenAPI description of its routes. */
import { readFileSync } from 'node:fs';
import swagger from '@fastify/swagger';
import { jsonSchemaTransform } from 'fastify-type-provider-zod';
import * as z from 'zod/mini';

const manifest = new URL('../../../package.json', import.meta.url);
const { version, description } = JSON.parse(readFileSync(manifest, 'utf8'));

const errorReply = z.object({
  error: z.object({
    code: z.string(),
    message: z.string(),
    field: z.optional(z.string()),
    params: z.optional(z.looseObject({})),
  }),
});

// A route names its reply as `returns`, not `response`, so that Fastify does not re-encode it.
function describeRoute({
  schema: { returns = z.unknown(), status = 200, ...schema } = {},
  ...rest
}) {
  const response = { [status]: returns, default: errorReply };
  const security = rest.route.config?.public ? [] : undefined;
  return jsonSchemaTransform({ ...rest, schema: { ...schema, response, security } });
}

/** Describes the routes added after this, and adds `/status` and `/openapi.json`. */
export async function describeApi(app, { database }) {
  await app.register(swagger, {
    openapi: {
      openapi: '3.1.0',
      info: { title: 'Couple Shared Wallet', description, version },
      components: { securitySchemes: { session: { type: 'http', scheme: 'bearer' } } },
      security: [{ session: [] }],
    },
    transform: describeRoute,
  });
  const open = (summary, returns) => ({ config: { public: true }, schema: { summary, returns } });

  app.get(
    '/status',
    open('The version, once ready', z.object({ version: z.string() })),
    async () => {
      await database.db.selectFrom('feeds').select('id').limit(1).execute();
      return { version };
    },
  );
  app.get('/openapi.json', open('This description'), async () => app.swagger());
}

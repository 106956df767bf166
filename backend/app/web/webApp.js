/** Serves the web build, from the compressed copies made with it. */
import fastifyStatic from '@fastify/static';

// Everything in these folders has its content's hash in its name.
const HASHED_FOLDERS = ['_expo', 'assets'];
const NAMED_FILES = ['manifest.json', 'offline.js', 'warmUp.js', 'worker.js'];

const ROUTE = { config: { public: true, web: true }, schema: { hide: true }, compress: false };
const FOR_GOOD = { immutable: true, maxAge: '1y' };
// Validators come from size and time alone, which two releases of one file can share.
const EVERY_TIME = { maxAge: 0, etag: false, lastModified: false };

/** The Fastify plugin. `root` is the build's folder. */
export async function webApp(app, { root }) {
  await app.register(fastifyStatic, { root, serve: false, preCompressed: true });
  const serve = (url, fileOf, caching) =>
    app.get(url, ROUTE, (request, reply) => reply.sendFile(fileOf(request.params), caching));

  serve('/', () => 'index.html', EVERY_TIME);
  serve('/icons/:file', ({ file }) => `icons/${file}`, EVERY_TIME);
  for (const file of NAMED_FILES) serve(`/${file}`, () => file, EVERY_TIME);
  for (const folder of HASHED_FOLDERS) {
    serve(`/${folder}/*`, (params) => `${folder}/${params['*']}`, FOR_GOOD);
  }
}

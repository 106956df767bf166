/** What `npm pack` puts in the package, and what the package asks npm to install. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { npm } from '../../scripts/support/commands.js';
import { ROOT, inProject, sourceFiles } from '../../scripts/support/project.js';

const read = (file) => readFileSync(inProject(file), 'utf8');
const isCode = (file) => /^(backend|core)\/.*\.js$/.test(file);
const FOR_DEVELOPERS = /\.test\.js$|\/testing\/|^backend\/demo\//;
const IMPORTED_PACKAGE =
  /(?<=(?: from |^import |import\(|require\()')(?!node:)(@[\w-]+\/)?\w[\w.-]*/gm;

const shippedCode = sourceFiles('backend', 'core')
  .filter((file) => isCode(file) && !FOR_DEVELOPERS.test(file))
  .sort();

test('the package depends on exactly what the server and the shared rules import', () => {
  const imported = new Set(shippedCode.flatMap((file) => read(file).match(IMPORTED_PACKAGE) ?? []));
  const { dependencies } = JSON.parse(read('package.json'));
  assert.deepEqual(Object.keys(dependencies).sort(), [...imported].sort());
});

test('the package holds the server and the web build, and no tests or data', () => {
  const [program, ...args] = npm('pack', '--dry-run', '--json', '--no-foreground-scripts');
  const [{ files }] = JSON.parse(execFileSync(program, args, { cwd: ROOT }));
  const packed = files.map(({ path }) => path);

  assert.deepEqual(packed.filter(isCode).sort(), shippedCode);
  for (const file of [
    'core/package.json',
    'hosting/Caddyfile',
    'mobile/dist/index.html',
    'mobile/dist/worker.js',
  ]) {
    assert.ok(packed.includes(file), file);
  }
  assert.ok(packed.some((file) => file.endsWith('.ttf')));
  assert.deepEqual(
    packed.filter((file) => /\.db$|\.env$/.test(file)),
    [],
  );
});

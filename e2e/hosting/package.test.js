/** What `npm pack` puts in the package, and what the package asks npm to install. */
import assert from 'node:assert/strict';
import { execFileSync } from 'node:child_process';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { npm } from '../../scripts/support/commands.js';
import { ROOT, inProject, sourceFiles } from '../../scripts/support/project.js';

const manifestOf = (folder) => JSON.parse(readFileSync(inProject(folder, 'package.json')));

test('the package depends on exactly what the server and the shared rules do', () => {
  assert.deepEqual(manifestOf('.').dependencies, {
    ...manifestOf('backend').dependencies,
    ...manifestOf('core').dependencies,
    '@couple-wallet/core': 'file:core',
  });
});

test('the package holds the server and the web build, and no tests or data', () => {
  const [program, ...args] = npm('pack', '--dry-run', '--json', '--no-foreground-scripts');
  const [{ files }] = JSON.parse(execFileSync(program, args, { cwd: ROOT }));
  const packed = files.map(({ path }) => path);
  const isCode = (file) => /^(backend|core)\/.*\.js$/.test(file);
  const forDevelopers = /\.test\.js$|\/testing\/|^backend\/demo\//;

  assert.deepEqual(
    packed.filter(isCode).sort(),
    sourceFiles('backend', 'core')
      .filter((file) => isCode(file) && !forDevelopers.test(file))
      .sort(),
  );
  for (const file of ['core/package.json', 'mobile/dist/index.html', 'mobile/dist/worker.js']) {
    assert.ok(packed.includes(file), file);
  }
  assert.ok(packed.some((file) => file.endsWith('.ttf')));
  assert.deepEqual(
    packed.filter((file) => /\.db$|\.env$/.test(file)),
    [],
  );
});

/** A used checkout has every set-up done, so a part that lacks one fails only on a new machine. */
import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { setUpSqlite } from '../../scripts/support/install.js';
import { inProject, sourceFiles } from '../../scripts/support/project.js';
import { ensureChromium } from '../../scripts/test/chromium.js';
import { PARTS } from '../../scripts/test/parts.js';
import { buildWebApp } from '../../scripts/web/build.js';

const USES = new Map([
  [setUpSqlite, /from '(better-sqlite3|.*\/backend\/.*)'/],
  [buildWebApp, /from '.*\/web\/build\.js'/],
  [ensureChromium, /from 'playwright-core'/],
]);

for (const { name, needs = [] } of PARTS.filter(({ quiet }) => !quiet)) {
  test(`the ${name} tests wait for each set-up that they use, and for no other`, () => {
    const texts = sourceFiles(name)
      .filter((file) => /\.jsx?$/.test(file))
      .map((file) => readFileSync(inProject(file), 'utf8'));
    const used = [...USES.keys()].filter((need) => texts.some((text) => USES.get(need).test(text)));
    assert.deepEqual(new Set(needs), new Set(used));
  });
}

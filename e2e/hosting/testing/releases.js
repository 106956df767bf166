/** Other releases of the web app, made from the built one without building again. */
import { createHash } from 'node:crypto';
import { mkdirSync, readFileSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { filesUnder, inProject } from '../../../scripts/support/project.js';
import { WEB_DIR } from '../../../scripts/web/build.js';
import { stampRelease } from '../../../scripts/web/installable.js';

/** The files of a web build, without their compressed copies. */
export const filesOf = (folder) => filesUnder(folder, (name) => /^\.|\.(br|gz)$/.test(name));

/** Replaces what is in `folder` with a release whose scripts all have new names. */
export async function publishRelease(folder, label) {
  const rehash = (hash) =>
    createHash('md5')
      .update(hash + label)
      .digest('hex');
  const renameScripts = (text) => text.replace(/[0-9a-f]{32}(?=\.js)/g, rehash);
  const EDITS = {
    'worker.js': () => readFileSync(inProject('mobile/public/worker.js')),
    'index.html': (page) => renameScripts(page).replace(/release-\w+/, '%RELEASE%'),
  };

  rmSync(folder, { recursive: true, force: true });
  for (const file of filesOf(WEB_DIR)) {
    const edit = EDITS[file] ?? (file.endsWith('.js') && renameScripts);
    const content = readFileSync(path.join(WEB_DIR, file));
    const target = path.join(folder, renameScripts(file));
    mkdirSync(path.dirname(target), { recursive: true });
    writeFileSync(target, edit ? edit(String(content)) : content);
  }
  await stampRelease(folder);
}

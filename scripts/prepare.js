/**
 * npm runs this on every install in the checkout, and before it packs a folder or a git clone.
 * Only packing needs the web build.
 */
import { existsSync, lstatSync, mkdirSync, realpathSync, rmSync, writeFileSync } from 'node:fs';
import path from 'node:path';
import { npm, run, say, script } from './support/commands.js';
import { QUIETLY, installDependencies } from './support/install.js';
import { ROOT, inProject } from './support/project.js';
import { buildWebApp } from './web/build.js';

const { env } = process;
// Before packing a git clone, npm runs an install of its own in it.
const isInnerInstall = Boolean(env._PACOTE_NO_PREPARE_);
const isPacking = Boolean(env.npm_package_resolved) && !isInnerInstall;

/*
 * Under `npm install --global <git URL>`, that inner install is global too. It replaces the package's
 * folder, dependencies and all, with a link to a clone that is about to be deleted. So the link is
 * removed at once, and the folder is filled again once there is a build to pack.
 */
const NEEDS_REFILL = inProject('.needs-refill');

function removeLinkToClone() {
  const lib = process.platform === 'win32' ? '' : 'lib';
  const folder = path.join(env.npm_config_global_prefix, lib, 'node_modules', env.npm_package_name);
  const isLink = lstatSync(folder, { throwIfNoEntry: false })?.isSymbolicLink();
  if (!isLink || realpathSync(folder) !== realpathSync(ROOT)) return;
  rmSync(folder);
  mkdirSync(folder);
  writeFileSync(NEEDS_REFILL, '');
}

async function refill() {
  rmSync(NEEDS_REFILL);
  say('Installing the package');
  const options = { failure: 'The package could not be installed.' };
  await run(npm('pack', '--no-global', ...QUIETLY), options);
  const tarball = inProject(`${env.npm_package_name}-${env.npm_package_version}.tgz`);
  await run(npm('install', '--global', '--force', tarball, ...QUIETLY), options);
}

await script(async () => {
  if (isInnerInstall && env.npm_config_global === 'true') removeLinkToClone();
  if (!isPacking) return;
  // Whatever npm unpacked while the link stood has landed here.
  if (existsSync(NEEDS_REFILL)) rmSync(inProject('node_modules'), { recursive: true, force: true });
  await installDependencies();
  await buildWebApp();
  if (existsSync(NEEDS_REFILL)) await refill();
});

/** Where things are in the checkout, and how to tell whether its files have changed. */
import { createHash } from 'node:crypto';
import { existsSync, readFileSync, readdirSync } from 'node:fs';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

export const ROOT = fileURLToPath(new URL('../..', import.meta.url));

/** The absolute path of something in the checkout. */
export const inProject = (...parts) => path.resolve(ROOT, ...parts);

/** The sorted paths of the files under a folder, relative to it and with `/` on every system. */
export function filesUnder(folder, skip = () => false) {
  return readdirSync(inProject(folder), { withFileTypes: true })
    .filter(({ name }) => !skip(name))
    .flatMap((entry) =>
      entry.isDirectory()
        ? filesUnder(path.join(folder, entry.name), skip).map((file) => `${entry.name}/${file}`)
        : [entry.name],
    )
    .sort();
}

const GENERATED = /^(\..*|node_modules|dist|ios|android)$/;

/** The paths of the source files in these folders, relative to the checkout. */
export const sourceFiles = (...folders) =>
  folders.flatMap((folder) =>
    filesUnder(folder, (name) => GENERATED.test(name)).map((file) => `${folder}/${file}`),
  );

/** A hash that changes with the names or the content of files in a folder. */
export function fingerprint(files, folder = ROOT) {
  const hash = createHash('sha256');
  for (const file of files) hash.update(file).update(readFileSync(path.join(folder, file)));
  return hash.digest('hex');
}

/** Whether the file that records a finished step holds this fingerprint. */
export const isStamped = (file, expected) =>
  existsSync(file) && readFileSync(file, 'utf8') === expected;

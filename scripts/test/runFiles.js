/**
 * Runs test files one after another in this process, which then loads the server only once. Several
 * processes share one list, and each takes the next file that none has taken.
 */
import { writeFileSync } from 'node:fs';
import path from 'node:path';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';
import '../../backend/testing/hashOnce.js';
import { inProject } from '../support/project.js';

const LONGEST_FILE_MS = 5 * 60_000;

function claim(marker) {
  try {
    writeFileSync(marker, '', { flag: 'wx' });
    return true;
  } catch (error) {
    if (error.code === 'EEXIST') return false;
    throw error;
  }
}

// Inside a suite, a file's own `before` and `after` apply to that file alone.
const runFile = (file) =>
  describe(file, { timeout: LONGEST_FILE_MS }, () => import(pathToFileURL(inProject(file))));

/** @param folder where the processes mark the files that they have taken */
export async function runFiles(files, folder) {
  for (const [index, file] of files.entries()) {
    if (claim(path.join(folder, `taken-${index}`))) await runFile(file);
  }
}

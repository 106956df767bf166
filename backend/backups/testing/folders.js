/** Folders for a test's data. */
import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { fileURLToPath } from 'node:url';

const parent = mkdtempSync(path.join(tmpdir(), 'wallet-backups-'));
process.on('exit', () => rmSync(parent, { recursive: true }));

/** An empty folder, which is removed when the tests end. */
export const temporaryFolder = () => mkdtempSync(parent + path.sep);

/** Holds a folder for each format that has been released. */
export const FORMATS_FOLDER = fileURLToPath(new URL('formats', import.meta.url));

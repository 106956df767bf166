/** A temporary file that has no name, so that not even a crash leaves it behind. */
import { randomUUID } from 'node:crypto';
import { open, unlink } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import { join } from 'node:path';

const OWNER_ONLY = 0o600;

/** Calls `work` with the handle of an empty file, and frees its space afterwards. */
export async function withScratchFile(work) {
  const path = join(tmpdir(), `couple-wallet-import-${randomUUID()}`);
  const file = await open(path, 'wx+', OWNER_ONLY);
  try {
    await unlink(path);
    return await work(file);
  } finally {
    await file.close();
  }
}

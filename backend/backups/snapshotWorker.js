/** Copies a SQLite database on a thread of its own, so that the server keeps answering. */
import { parentPort, workerData } from 'node:worker_threads';
import Database from 'better-sqlite3';

let source;
try {
  source = new Database(workerData.from, { fileMustExist: true });
  // Otherwise the copy's unused space holds stray bytes of rows, which would outlive their deletion.
  source.pragma('secure_delete = ON');
  // This reads every row in one transaction, so a damaged database fails instead of being copied.
  source.prepare('vacuum into ?').run(workerData.to);
} catch ({ code, message }) {
  parentPort.postMessage({ code, message });
} finally {
  source?.close();
}

/** Words a failure for whoever runs the server. */
import { Problem } from '@couple-wallet/core/problem';

const DAMAGED = /^SQLITE_(CORRUPT|NOTADB)/;
const READ_ONLY = /^SQLITE_READONLY/;
const FULL = /^(SQLITE_FULL|ENOSPC|EDQUOT)$/;

function explainListening({ code, port, address, hostname }) {
  if (code === 'EADDRINUSE')
    return `Port ${port} is already in use. Stop what uses it, or set PORT to another.`;
  if (code === 'EACCES')
    return `This user may not listen on port ${port}. Set PORT to 1024 or more.`;
  return `HOST is ${address ?? hostname}, which is not an address of this computer.`;
}

/** One sentence or two that name the cause; undefined for a fault in the program itself. */
function explain(error) {
  if (error instanceof Problem) return error.message;
  if (['listen', 'getaddrinfo'].includes(error.syscall)) return explainListening(error);
  if (FULL.test(error.code)) return 'The disk is full. Free some space, then try again.';
  if (DAMAGED.test(error.code)) {
    return `The database is damaged (${error.message}). Bring back a backup with: couple-wallet restore <file>`;
  }
  if (READ_ONLY.test(error.code) || error.syscall === 'access') {
    return 'The database is read-only. This user must be able to write wallet.db, the files beside it and their folder: check their owner and mode, and how the disk is mounted.';
  }
  if (error.code?.startsWith?.('SQLITE_'))
    return `The database file cannot be used: ${error.message}.`;
  if (error.syscall) return `A file or folder cannot be used: ${error.message}.`;
  if (/bindings file|NODE_MODULE_VERSION/.test(error.message)) {
    return 'SQLite is not set up for this Node.js. Install the package again, with --allow-scripts=better-sqlite3.';
  }
  return undefined;
}

/** Runs a command, and ends the process with the reason if it fails. */
export async function runCommand(command) {
  // Whatever the command writes holds health data, and is for its own user alone.
  process.umask(0o077);
  try {
    await command();
  } catch (error) {
    console.error(explain(error) ?? error);
    process.exit(error.code === 'usage' ? 2 : 1);
  }
}

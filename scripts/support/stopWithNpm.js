/** Ends an npm script when npm is told to stop. */

const CHECK_EVERY_MS = 100;

/**
 * npm passes SIGTERM to the shell that runs the script. Debian's shell then dies without passing it
 * on, which shows here only as a change of parent.
 */
export function stopWithNpm() {
  if (!process.env.npm_lifecycle_event) return;
  const shell = process.ppid;
  const timer = setInterval(() => {
    if (process.ppid === shell) return;
    clearInterval(timer);
    process.kill(process.pid, 'SIGTERM');
  }, CHECK_EVERY_MS).unref();
}

/** The child process that reads one upload, which it is given as its standard input. */
import { Problem } from '@couple-wallet/core/problem';

const STANDARD_INPUT = 0;
const READERS = {
  logs: async () => (await import('./logs/readLogs.js')).readLogs,
  events: async () => (await import('./events/readEvents.js')).readEvents,
};

// The server has its result, or has gone.
process.once('disconnect', () => process.exit());

process.once('message', async ({ kind, upload, options }) => {
  try {
    const read = await READERS[kind]();
    process.send({ result: await read({ ...upload, fd: STANDARD_INPUT }, options) });
  } catch (error) {
    const { code, message, params, stack } = error;
    // A fault's own message may quote the file, which must stay out of the server's log.
    const fault = `${error.name}\n${stack.match(/^ +at .*$/gm)?.join('\n')}`;
    process.send(error instanceof Problem ? { problem: { code, message, params } } : { fault });
  }
});

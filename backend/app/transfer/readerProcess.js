/** The child process that reads one upload, which it is given as its standard input. */
import { promisify } from 'node:util';
import { Problem } from '@couple-wallet/core/problem';

const STANDARD_INPUT = 0;
const PIECE = 200;
const READERS = {
  logs: async () => (await import('./logs/readLogs.js')).readLogs,
  events: async () => (await import('./events/readEvents.js')).readEvents,
};

const send = promisify(process.send.bind(process));

// One message of 20 MB would hold up the server while it was parsed.
async function sendInPieces(result) {
  for (const [list, items] of Object.entries(result)) {
    while (Array.isArray(items) && items.length > PIECE) {
      await send({ list, items: items.splice(0, PIECE) });
    }
  }
  await send({ result });
}

// The server has its result, or has gone.
process.once('disconnect', () => process.exit());

process.once('message', async ({ kind, upload, options }) => {
  try {
    const read = await READERS[kind]();
    await sendInPieces(await read({ ...upload, fd: STANDARD_INPUT }, options));
  } catch (error) {
    const { code, message, params, stack } = error;
    // A fault's own message may quote the file, which must stay out of the server's log.
    const fault = `${error.name}\n${stack.match(/^ +at .*$/gm)?.join('\n')}`;
    process.send(error instanceof Problem ? { problem: { code, message, params } } : { fault });
  }
});

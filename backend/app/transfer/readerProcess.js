/**
 * The child process that reads one upload from its standard input. It writes the records to its
 * standard output in batches, and sends the rest of the result as a message.
 */
import { writeFileSync } from 'node:fs';
import { Problem } from '@couple-wallet/core/problem';

const [STANDARD_INPUT, STANDARD_OUTPUT] = [0, 1];
const BATCH = 200;
const READERS = {
  wallet: {
    list: 'entries',
    load: async () => (await import('./wallet/readWallet.js')).readWallet,
  },
  logs: { list: 'logs', load: async () => (await import('./logs/readLogs.js')).readLogs },
  events: {
    list: 'entries',
    load: async () => (await import('./events/readEvents.js')).readEvents,
  },
};

function writeBatch(records) {
  const text = JSON.stringify(records);
  writeFileSync(STANDARD_OUTPUT, text);
  return Buffer.byteLength(text);
}

/** Returns the size of each batch in bytes. */
function writeBatches(records) {
  const sizes = [];
  const batch = [];
  for (const record of records) {
    if (batch.push(record) === BATCH) sizes.push(writeBatch(batch.splice(0)));
  }
  return batch.length > 0 ? [...sizes, writeBatch(batch)] : sizes;
}

// The server has gone.
process.once('disconnect', () => process.exit());

process.once('message', async ({ kind, upload, options }) => {
  try {
    const { list, load } = READERS[kind];
    const read = await load();
    const result = await read({ ...upload, fd: STANDARD_INPUT }, options);
    const { [list]: records, summary, ...rest } = result;
    const sizes = writeBatches(records);
    process.send({ result: { ...rest, ...summary?.(), sizes } });
  } catch (error) {
    const { code, message, params, stack } = error;
    // A fault's own message may quote the file, which must stay out of the server's log.
    const fault = { code, trace: `${error.name}\n${stack.match(/^ +at .*$/gm)?.join('\n')}` };
    process.send(error instanceof Problem ? { problem: { code, message, params } } : { fault });
  }
});

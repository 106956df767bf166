/**
 * Reads an upload in a child process, so that no file can stall the server or take its memory.
 * A worker thread would not do: one that runs out of memory inside JSON.parse ends the whole server.
 */
import { fork } from 'node:child_process';
import { Problem } from '@couple-wallet/core/problem';
import { refusal } from './refusals.js';
import { withScratchFile } from './scratchFile.js';

const READER = new URL('./readerProcess.js', import.meta.url);
const WHOLE = { megabytes: 192, seconds: 60 };
const STREAMED = { megabytes: 64, seconds: 600 };
const COLLECT_EARLY = ['--max-semi-space-size=4', '--heap-growing-percent=10', '--expose-gc'];

function runReader({ upload: { fd, ...upload }, ...job }, output, signal) {
  const { megabytes, seconds } = upload.streamed ? STREAMED : WHOLE;
  const child = fork(READER, {
    execArgv: [`--max-old-space-size=${megabytes}`, ...COLLECT_EARLY],
    env: { TZ: 'UTC' },
    stdio: [fd, output.fd, 'ignore', 'ipc'],
    timeout: seconds * 1000,
    killSignal: 'SIGKILL',
    signal,
  });
  return new Promise((resolve, reject) => {
    let answer = {};
    child.on('error', reject);
    child.once('message', (message) => {
      answer = message;
      child.kill('SIGKILL');
    });
    // By now the child has given back its memory, before the server takes any.
    child.once('close', (code) => {
      const { result, problem, fault } = answer;
      if (result) return resolve(result);
      if (problem) return reject(new Problem(problem.code, problem.message, problem));
      if (fault) return reject(Object.assign(new Error(fault.trace), { code: fault.code }));
      // Running out of time or memory ends it by a signal, or on Windows with abort's exit code.
      reject(code === 1 ? new Error('The file reader did not start') : refusal('file_too_complex'));
    });
    child.send({ ...job, upload });
  });
}

async function* batchesIn(file, sizes) {
  let position = 0;
  for (const size of sizes) {
    const { buffer } = await file.read({ buffer: Buffer.alloc(size), position });
    position += size;
    yield JSON.parse(buffer.toString());
  }
}

/**
 * Calls `finish` with what `readLogs`, `readEvents` or `readWallet` makes of an upload. In place of the list of
 * logs or entries it has `batches()`, which yields a few hundred of them at a time.
 * @param job `{kind, upload, options}`, where `kind` is 'logs', 'events' or 'wallet'
 * @param signal stops the reading, as when the caller has gone
 */
export const readApart = (job, signal, finish) =>
  withScratchFile(async (output) => {
    const { sizes, ...summary } = await runReader(job, output, signal);
    return finish({ ...summary, batches: () => batchesIn(output, sizes) });
  });

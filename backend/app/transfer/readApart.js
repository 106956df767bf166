/**
 * Reads an upload in a child process, so that no file can stall the server or take its memory.
 * A worker thread would not do: one that runs out of memory inside JSON.parse ends the whole server.
 */
import { fork } from 'node:child_process';
import { Problem } from '@couple-wallet/core/problem';
import { refusal } from './refusals.js';

const READER = new URL('./readerProcess.js', import.meta.url);
const WHOLE = { megabytes: 192, seconds: 60 };
const STREAMED = { megabytes: 64, seconds: 600 };

/**
 * What `readLogs` or `readEvents` makes of an upload.
 * @param kind 'logs' or 'events'
 * @param upload `{fd, size, shape, streamed}`
 * @param signal stops the reading, as when the caller has gone
 */
export function readApart(kind, { fd, ...upload }, options, signal) {
  const { megabytes, seconds } = upload.streamed ? STREAMED : WHOLE;
  const child = fork(READER, {
    execArgv: [`--max-old-space-size=${megabytes}`, '--max-semi-space-size=4'],
    env: { TZ: 'UTC' },
    stdio: [fd, 'ignore', 'ignore', 'ipc'],
    timeout: seconds * 1000,
    killSignal: 'SIGKILL',
    signal,
  });
  return new Promise((resolve, reject) => {
    child.on('error', reject);
    const earlier = {};
    child.on('message', ({ list, items, result, problem, fault }) => {
      if (list) return (earlier[list] ??= []).push(...items);
      child.kill('SIGKILL');
      if (problem) return reject(new Problem(problem.code, problem.message, problem));
      if (fault) return reject(new Error(fault));
      for (const name in earlier) result[name] = earlier[name].concat(result[name]);
      return resolve(result);
    });
    // Running out of time or memory ends it by a signal, or on Windows with abort's exit code.
    child.once('close', (code) =>
      reject(code === 1 ? new Error('The file reader did not start') : refusal('file_too_complex')),
    );
    child.send({ kind, upload, options });
  });
}

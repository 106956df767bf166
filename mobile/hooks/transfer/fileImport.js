/** The steps that both imports share: choose a file, have the server read it, then confirm. */
import { Problem } from '@couple-wallet/core/problem';
import { describeLimit } from '@couple-wallet/core/transfer/limits';
import { useEffect, useRef, useState } from 'react';
import { callServer, catchUp } from '@/hooks/account';
import { fileAsBody, pickFile, releaseFile } from '@/services/files';

// A large upload and its reading take minutes, and the user can cancel at any time.
const NO_TIMEOUT = 0;
// A phone's own uploader gives up after 60 seconds of silence.
const HEARTBEAT_SECONDS = 15;

/**
 * `step` is 'choose', 'reading', 'preview' or 'done'. `problem` is the latest failure.
 * @param mostBytes gives the size limit for a file's name, so that a refusal needs no upload
 */
export function useFileImport({ url, mostBytes }) {
  const [state, setState] = useState({ step: 'choose' });
  const held = useRef({ file: null, reading: null, saving: null });
  const update = (changes) => setState((before) => ({ ...before, ...changes }));

  useEffect(() => {
    const now = held.current;
    return () => {
      now.reading?.abort();
      // A confirmed import goes on after its sheet has closed, and still needs the file.
      Promise.allSettled([now.saving]).then(() => now.file && releaseFile(now.file));
    };
  }, []);

  async function send(choices, options) {
    const params = { ...choices, heartbeat: HEARTBEAT_SECONDS };
    const reply = await callServer({
      method: 'POST',
      url,
      params,
      timeout: NO_TIMEOUT,
      ...options,
    });
    // Once the heartbeat has begun, a refusal can only come in the body.
    if (reply.error) throw new Problem(reply.error.code, reply.error.message, reply.error);
    if (!reply.skipped) throw new Problem('unreachable', 'The reply was cut short');
    return reply;
  }
  const bodyOfFile = () => fileAsBody(held.current.file, (progress) => update({ progress }));

  /** Previews the chosen file. */
  async function read(params) {
    const { name, size } = held.current.file;
    const { signal } = (held.current.reading = new AbortController());
    setState({ step: 'reading', name, progress: 0 });
    try {
      if (size > mostBytes(name)) {
        const limit = describeLimit(mostBytes(name));
        throw new Problem('file_too_large', 'The file is too large', { params: { limit } });
      }
      const preview = await send({ ...params, preview: 1 }, { ...bodyOfFile(), signal });
      if (!signal.aborted) setState({ step: 'preview', name, preview, readWith: params });
    } catch (problem) {
      if (!signal.aborted) setState({ step: 'choose', name, problem });
    }
  }

  async function choose() {
    const file = await pickFile().catch((error) => {
      update({ problem: new Problem('file_unopened', error.message) });
    });
    if (!file) return;
    if (held.current.file) releaseFile(held.current.file);
    held.current.file = file;
    await read();
  }

  function cancel() {
    held.current.reading?.abort();
    setState({ step: 'choose' });
  }

  /** Imports the file, or `text` in its place. After a failure the preview stays. */
  async function confirm(params, text) {
    update({ saving: true, problem: null });
    const asText = { data: text, headers: { 'Content-Type': 'application/octet-stream' } };
    try {
      held.current.saving = send({ ...state.readWith, ...params }, text ? asText : bodyOfFile());
      const result = await held.current.saving;
      // The import is stored by now, and the next poll would bring it anyway.
      await catchUp().catch(() => {});
      update({ step: 'done', saving: false, result });
    } catch (problem) {
      update({ saving: false, problem });
    }
  }

  return { ...state, choose, read, cancel, confirm };
}

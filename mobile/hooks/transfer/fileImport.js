/** The steps that every import shares: choose a file, have the server read it, correct it, confirm. */
import { Problem } from '@couple-wallet/core/problem';
import { describeLimit } from '@couple-wallet/core/transfer/limits';
import { useEffect, useRef, useState } from 'react';
import { callServer, catchUp } from '@/hooks/account';
import { fileAsBody, pickFile, releaseFile } from '@/services/files';
import { recallLayout, rememberLayout } from './sheetMemory';

// A large upload and its reading take minutes, and the user can cancel at any time.
const NO_TIMEOUT = 0;
// A phone's own uploader gives up after 60 seconds of silence.
const HEARTBEAT_SECONDS = 15;

function asParameter(name, value) {
  if (name === 'columns') return value.join();
  return typeof value === 'object' ? JSON.stringify(value) : value;
}

const withoutBlanks = (choices) =>
  Object.fromEntries(Object.entries(choices).filter(([, value]) => (value ?? null) !== null));

async function send(url, choices, options) {
  const entries = Object.entries(withoutBlanks({ ...choices, heartbeat: HEARTBEAT_SECONDS }));
  const params = Object.fromEntries(entries.map(([name, v]) => [name, asParameter(name, v)]));
  const reply = await callServer({ method: 'POST', url, params, timeout: NO_TIMEOUT, ...options });
  // Once the heartbeat has begun, a refusal can only come in the body.
  if (reply.error) throw new Problem(reply.error.code, reply.error.message, reply.error);
  if (!reply.skipped) throw new Problem('unreachable', 'The reply was cut short');
  return reply;
}

/** The state after a reading: a preview, or a refusal that another way of reading may answer. */
async function readingOf(url, choices, options) {
  try {
    const preview = await send(url, { ...choices, preview: 1 }, options);
    return { step: 'preview', choices, preview, sheet: preview.sheet, question: null };
  } catch (problem) {
    if (!problem.params?.sheet) throw problem;
    return { step: 'question', choices, question: problem, sheet: problem.params.sheet };
  }
}

/** Apple's preview comes with its logs as CSV, so that the large file is uploaded only once. */
function asReadFromFile(first, { preview, ...reading }) {
  const ofFile = first.skipped.filter(({ place }) => place.record || place.type);
  const { source, csv } = first;
  const skipped = [...ofFile, ...preview.skipped];
  return { ...reading, sheet: undefined, preview: { ...preview, source, csv, skipped } };
}

/**
 * `step` is 'choose', 'reading', 'question', 'preview' or 'done'. `problem` is the latest failure.
 * `choices` say how the file is read, and `sheet` how that came out. `wanted` holds the new choices
 * while it is read again. `recalled` is what was remembered for its header.
 * @param mostBytes gives the size limit for a file's name, so that a refusal needs no upload
 * @param firstChoices those that every file starts with
 */
export function useFileImport({ url, mostBytes, firstChoices = {} }) {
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

  const bodyOf = (csv) =>
    csv
      ? { data: csv, headers: { 'Content-Type': 'application/octet-stream' } }
      : fileAsBody(held.current.file, (progress) => update({ progress }));

  function beginReading() {
    held.current.reading?.abort();
    held.current.reading = new AbortController();
    return held.current.reading.signal;
  }

  async function readFirst({ name, size }, signal) {
    if (size > mostBytes(name)) {
      const limit = describeLimit(mostBytes(name));
      throw new Problem('file_too_large', 'The file is too large', { params: { limit } });
    }
    const read = (choices) => readingOf(url, choices, { ...bodyOf(), signal });
    const first = await read(firstChoices);
    const layoutKey = first.sheet?.key;
    const recalled = layoutKey && recallLayout(url, layoutKey);
    const differs = Object.keys(recalled?.choices ?? {}).length > 0;
    const reading = differs ? await read({ ...firstChoices, ...recalled.choices }) : first;
    return { ...reading, name, layoutKey, recalled };
  }

  async function choose() {
    const file = await pickFile().catch((error) => {
      update({ problem: new Problem('file_unopened', error.message) });
    });
    if (!file) return;
    if (held.current.file) releaseFile(held.current.file);
    held.current.file = file;
    const signal = beginReading();
    const { name } = file;
    setState({ step: 'reading', name, progress: 0 });
    const next = await readFirst(file, signal).catch((problem) => ({
      step: 'choose',
      name,
      problem,
    }));
    if (!signal.aborted) setState(next);
  }

  /** Reads the file again with some choices changed; null takes one back. */
  async function revise(changes) {
    const signal = beginReading();
    const wanted = withoutBlanks({ ...(state.wanted ?? state.choices), ...changes });
    const csv = state.preview?.csv;
    update({ wanted, problem: null });
    const next = await readingOf(url, wanted, { ...bodyOf(csv), signal })
      .then((reading) => (csv ? asReadFromFile(state.preview, reading) : reading))
      .catch((problem) => ({ problem }));
    if (!signal.aborted) update({ ...next, wanted: null });
  }

  function cancel() {
    held.current.reading?.abort();
    setState({ step: 'choose' });
  }

  /**
   * Imports the file as it was previewed. After a failure the preview stays.
   * @param categories remembered with the choices
   */
  async function confirm(more, categories) {
    if (held.current.saving) return;
    const { choices, sheet, layoutKey, preview } = state;
    const columns = sheet?.columns.map(({ role }) => role);
    update({ saving: true, problem: null });
    held.current.saving = send(url, { ...choices, columns, ...more }, bodyOf(preview.csv));
    try {
      const result = await held.current.saving;
      if (layoutKey) await rememberLayout(url, layoutKey, choices, categories);
      // The import is stored by now, and the next poll would bring it anyway.
      await catchUp().catch(() => {});
      update({ step: 'done', saving: false, result });
    } catch (problem) {
      update({ saving: false, problem });
    }
    held.current.saving = null;
  }

  return { ...state, choose, revise, cancel, confirm };
}

/** Saving and deleting. Each call resolves once the write is on disk and on screen. */
import { appStore } from '@/store';

export { newId } from '@/services/ids';
export { loadRules as loadChecks } from '@/store/workspace';

/**
 * Makes a named change: `{result, problems, undo}`. `undo()` throws a Problem if it cannot be done.
 * @param options `opened` is the record as its form first showed it, so that text which arrived
 *   since is kept for its writer
 */
export const makeChange = (name, args, options) => appStore.change(name, args, options);

/** The same, but it throws the first Problem. */
export const changeOrThrow = (name, args, options) => appStore.changeOrThrow(name, args, options);

/** What a change would give, with nothing stored: `{result, problems}`. */
export const previewChange = (name, args) => appStore.preview(name, args);

/**
 * Saves all the edits or none, sending only what changed: `{records, problems}`.
 * @param edits each `{kind, id, values}`, with no id for a new record or a log.
 *   `opened` is the record as its form first saw it, which lets the edit
 *   bring it back if it was deleted meanwhile.
 */
export const saveRecords = (edits) => appStore.save(edits);

/** The same, but it throws the first Problem. */
export async function saveOrThrow(edits) {
  const [problem] = (await saveRecords(edits)).problems;
  if (problem) throw problem;
}

/** Saves one record: `{record, problems}`. */
export async function saveRecord(kind, id, values, { opened } = {}) {
  const { records, problems } = await saveRecords([{ kind, id, values, opened }]);
  return { record: records?.[0], problems };
}

export const savePreferences = (values) => saveRecord('preferences', null, values);
export const saveCoupleSettings = (values) => saveRecord('settings', null, values);
export const saveTracking = (values) => saveRecord('tracking', null, values);

/** Deletes a record and resolves to its undo function. Both throw a Problem if storage is full. */
export const deleteRecord = (kind, id) => appStore.remove(kind, id);

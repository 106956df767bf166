/** One form for adding and editing any record. */
import { KINDS } from '@couple-wallet/core/records/kinds';
import { contentOf } from '@couple-wallet/core/records/record';
import { sameValue } from '@couple-wallet/core/values';
import { useEffect, useEffectEvent, useState } from 'react';
import { appStore } from '@/store';
import { useForm } from './form';
import { readRecord } from './records';
import { saveRecord } from './writes';

const asItIs = (values) => values;

/**
 * Keeps what a form holds in "Needs a look", should the session or the couple end while it is open.
 * @param readDraft gives `{kind, recordId, fields}`, or null if nothing is unsaved
 */
export function useKeptDraft(readDraft) {
  const read = useEffectEvent(readDraft);
  useEffect(() => appStore.onDraftsWanted(() => read()), []);
}

/**
 * An edit sends only the fields that the user changed, so the partner's edits made meanwhile stay.
 * Returns what useForm does, `isNew`, and `opened`: the record as it first stood.
 * @param id null or left out for a new record, and for a log
 * @param record what an edit starts from, if not the stored record with that id (a day's log)
 * @param defaults a new record's starting fields, beyond its kind's
 * @param draft fields laid over either, which count as changed
 * @param fixed fields that every save sends, such as a log's day
 * @param toTyped turns a record's fields into the form's values, and `toRecord` turns them back
 * @param save `(fields, values, opened) => {record, problems}` in place of saveRecord
 * @param onSaved gets the saved record
 */
export function useRecordForm({
  kind,
  id = null,
  record,
  defaults,
  draft,
  fixed,
  toTyped = asItIs,
  toRecord = asItIs,
  save,
  onSaved,
  fieldFor,
}) {
  const [start] = useState(() => {
    const stored = record ?? (id ? readRecord(kind, id) : undefined);
    const base = { ...KINDS[kind].defaults, ...(stored ? contentOf(stored) : defaults) };
    return {
      stored,
      typed: toTyped({ ...base, ...(draft && contentOf(draft)) }),
      before: toRecord(toTyped(stored ? base : { ...base, ...KINDS[kind].defaults })),
    };
  });

  function fieldsToSend(values) {
    const fields = toRecord(values);
    // Another device may have filled part of the same log, which our defaults must not undo.
    if (!start.stored && !KINDS[kind].filledPiecemeal) return fields;
    return Object.fromEntries(
      Object.entries(fields).filter(([field, value]) => !sameValue(value, start.before[field])),
    );
  }

  const form = useForm({
    initial: start.typed,
    fieldFor,
    onSubmit(values) {
      const fields = { ...fieldsToSend(values), ...fixed };
      return save
        ? save(fields, values, start.stored)
        : saveRecord(kind, id, fields, { opened: start.stored });
    },
    onDone: (result) => onSaved?.(result.record),
  });
  useKeptDraft(() => {
    if (!form.dirty && !draft) return null;
    return { kind, recordId: id, fields: { ...toRecord(form.values), ...fixed } };
  });
  return { ...form, isNew: !start.stored, opened: start.stored };
}

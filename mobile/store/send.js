/** Puts one write to the server as its REST call. */
import { KINDS, contentOf } from '@couple-wallet/core/records/kinds';

function requestFor({ kind, id, action, fields, updatedAt, isNew, key, coupleId, author }) {
  const headers = { 'Idempotency-Key': key, 'Couple-Id': coupleId ?? 'none' };
  if (author) headers['Restored-Author'] = author;
  const url = `/${kind}/${id}`;
  if (action === 'delete') return { method: 'DELETE', url, params: { updatedAt }, headers };
  if (kind === 'logs' || (isNew && !KINDS[kind].single)) {
    return { method: 'POST', url: `/${kind}`, data: { ...fields, id, updatedAt }, headers };
  }
  return { method: 'PATCH', url, data: { ...fields, updatedAt }, headers };
}

/** A note that has since been made private goes out as private, so it never shows in between. */
export const keepingPrivacy = (write, log) =>
  log?.notePrivate && write.fields?.note
    ? { ...write, fields: { ...write.fields, notePrivate: true } }
    : write;

/** The stored record after a write, or null when a delete finds nothing. Throws as `call` does. */
export async function sendWrite(call, write) {
  try {
    return await call(requestFor(write));
  } catch (problem) {
    const recordIsMissing = problem.refused && problem.status === 404 && !problem.field;
    if (recordIsMissing && write.action === 'delete') return null;
    if (!recordIsMissing || write.isNew || !write.record) throw problem;
    // The server has erased or lost the record, so the edit brings all of it back.
    return call(requestFor({ ...write, isNew: true, fields: contentOf(write.record) }));
  }
}

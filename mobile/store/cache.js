/**
 * Keeps a replica on disk as chunks and a manifest, which lists each chunk's summary.
 * A save writes the chunks whose summary differs from the stored one, in one transaction,
 * so a failed save or another tab's save is put right by the next.
 */
import { FORMAT } from '@couple-wallet/core/records/format';
import { KINDS } from '@couple-wallet/core/records/kinds';
import { RETENTION_MS, erased, isErased } from '@couple-wallet/core/records/record';
import { kindOfChunk } from './chunks.js';

const MANIFEST = 'manifest';

const sameSummary = (a, b) => a[0] === b?.[0] && a[1] === b[1];

function parseManifest(json) {
  try {
    const manifest = JSON.parse(json);
    return manifest.chunks && manifest.position.me.user ? manifest : null;
  } catch {
    return null;
  }
}

/** `{format, position, chunks}`, or null if there is none that can be read. */
export const readManifest = async (disk) =>
  parseManifest((await disk.read([MANIFEST])).get(MANIFEST));

function parseChunk(json) {
  try {
    return JSON.parse(json).filter((record) => record?.id);
  } catch {
    return [];
  }
}

/** Those of the chunks `names` that may hold one of some `{kind, id}`. It parses none of them. */
export async function chunksHolding(disk, names, records) {
  const kinds = new Set(records.map(({ kind }) => kind));
  const ids = new Set(records.map(({ id }) => `"id":"${id}"`));
  async function ifHolding(name) {
    const text = (await disk.read([name])).get(name);
    const found = text?.match(/"id":"[^"]+"/g);
    // A chunk with no ids is damaged, and reading it will show that.
    return !found || found.some((id) => ids.has(id)) ? [name] : [];
  }
  const ofThoseKinds = names.filter((name) => kinds.has(kindOfChunk(name)));
  return (await Promise.all(ofThoseKinds.map(ifHolding))).flat();
}

/** Format 1 kept a tombstone without its stamp or its owner, and a restore needs both. */
const wholeTombstone = (kind, tombstone, userId) => ({
  ...(KINDS[kind]?.owner === 'user' && { userId }),
  updatedAt: tombstone.deletedAt,
  ...tombstone,
});

/**
 * Adds the `texts` of unread chunks to a replica: `{whole, erased}`, whether none was damaged,
 * and whether any tombstone has lost its content here, as it has on the server.
 */
export function takeChunks({ replica, userId }, names, texts, now) {
  const expired = new Date(now - RETENTION_MS).toISOString();
  const outcome = { whole: true, erased: false };
  for (const name of names) {
    const summary = replica.unread.get(name);
    // Another read took it meanwhile, and its records may have changed since.
    if (!summary) continue;
    const kind = kindOfChunk(name);
    const records = parseChunk(texts.get(name));
    replica.unread.delete(name);
    const revisions = records.reduce((sum, { revision = 0 }) => sum + revision, 0);
    outcome.whole &&= sameSummary([records.length, revisions], summary);
    for (const each of records) {
      const record = each.deletedAt ? wholeTombstone(kind, each, userId) : each;
      const isDue = record.deletedAt < expired && !isErased(record);
      outcome.erased ||= isDue;
      replica.confirm(kind, record.id, isDue ? erased(KINDS[kind] ?? {}, record) : record);
    }
  }
  return outcome;
}

/**
 * Brings the disk in line with what `snapshot()` returns: `{replica, position}`.
 * With `afresh`, nothing on disk is trusted and all of it is replaced.
 */
export function saveCache(disk, snapshot, { afresh }) {
  return disk.update(MANIFEST, (json) => {
    const { replica, position } = snapshot();
    const manifest = afresh ? null : parseManifest(json);
    // Revisions count per couple, so another couple's chunks could have the same summaries.
    const sameCouple = manifest?.position.me.couple?.id === position.me.couple?.id;
    const stored = sameCouple && manifest?.format === FORMAT ? manifest.chunks : null;
    const chunks = {};
    const put = new Map();
    for (const [name, chunk] of replica.chunks) {
      chunks[name] = chunk.summary();
      if (sameSummary(chunks[name], stored?.[name])) continue;
      put.set(name, JSON.stringify([...chunk.records.values()]));
    }
    put.set(MANIFEST, JSON.stringify({ format: FORMAT, position, chunks }));
    return { put, keep: new Set([MANIFEST, ...replica.chunks.keys()]) };
  });
}

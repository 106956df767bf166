/**
 * Keeps a replica on disk as chunks and a manifest, which lists each chunk's summary.
 * A save writes the chunks whose summary differs from the stored one, in one transaction,
 * so a failed save or another tab's save is put right by the next.
 */
import { kindOfChunk, reachesMonth } from './chunks.js';
import { Replica } from './replica.js';

const FORMAT = 1;
const MANIFEST = 'manifest';
const RECORDS_PER_SLICE = 1500;

const letScreenUpdate = () => new Promise((resolve) => setTimeout(resolve));
const sameSummary = (a, b) => String(a) === String(b);

function readManifest(json) {
  try {
    const manifest = JSON.parse(json);
    return manifest.format === FORMAT && manifest.chunks && manifest.position.me.user
      ? manifest
      : null;
  } catch {
    return null;
  }
}

/** Adds a stored chunk to the replica, and tells whether it was whole. */
function addChunk(replica, name, json, summary) {
  const kind = kindOfChunk(name);
  try {
    for (const record of JSON.parse(json)) replica.confirm(kind, record.id, record);
  } catch {
    return false;
  }
  return sameSummary(replica.chunks.get(name)?.summary(), summary);
}

/**
 * Reads only what Home needs: `{replica, position, unread}`, or null if that cannot be trusted.
 * `unread` has the sums of the deposits and expenses left on disk, so the balance is exact.
 */
export async function loadRecent(disk, fromMonth) {
  const manifest = readManifest((await disk.read([MANIFEST])).get(MANIFEST));
  if (!manifest?.position.whole) return null;
  const names = Object.keys(manifest.chunks).filter((name) => reachesMonth(name, fromMonth));
  const stored = await disk.read(names);
  const replica = new Replica();
  const unread = { deposits: 0, expenses: 0 };
  for (const [name, summary] of Object.entries(manifest.chunks)) {
    const kind = kindOfChunk(name);
    if (!names.includes(name)) {
      if (kind in unread) unread[kind] += summary[2];
    } else if (!addChunk(replica, name, stored.get(name), summary)) return null;
  }
  return { replica, position: manifest.position, unread };
}

/** Reads everything: `{replica, position}`. Damage clears the cursor, so all is fetched again. */
export async function loadAll(disk) {
  const stored = await disk.readAll();
  const manifest = readManifest(stored.get(MANIFEST));
  const replica = new Replica();
  let position = manifest?.position;
  let sinceSlice = 0;
  for (const [name, summary] of Object.entries(manifest?.chunks ?? {})) {
    if (!addChunk(replica, name, stored.get(name), summary)) {
      position = { ...position, cursor: null, whole: false };
    }
    sinceSlice += summary[0];
    if (sinceSlice >= RECORDS_PER_SLICE) {
      sinceSlice = 0;
      await letScreenUpdate();
    }
  }
  return { replica, position };
}

/**
 * Brings the disk in line with what `snapshot()` returns: `{replica, position}`.
 * With `afresh`, nothing on disk is trusted and all of it is replaced.
 */
export function saveCache(disk, snapshot, { afresh }) {
  return disk.update(MANIFEST, (json) => {
    const { replica, position } = snapshot();
    const manifest = afresh ? null : readManifest(json);
    // Revisions count per couple, so another couple's chunks could have the same summaries.
    const sameCouple = manifest?.position.me.couple?.id === position.me.couple?.id;
    const stored = sameCouple ? manifest?.chunks : null;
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

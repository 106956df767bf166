/** Previews or stores a calendar's events. */
import { refuseStranger } from '@couple-wallet/core/wallet/entryRules';
import { readByIds } from '../../sync/reads.js';
import { previewOrStore } from '../previewOrStore.js';
import { describeEntry, matchEntries, planEvents, possibleIds } from './plan.js';

// A date that the partner has hidden is still here, and must not be written over. Only its status is used.
const seeingSurprises = ({ db, kinds }) => ({
  db,
  kinds: { events: { ...kinds.events, viewFor: null } },
});

/**
 * Imports the events that the couple does not have yet.
 * @param choices `{preview, pick, who, today}`
 */
export const importEvents = (context, asker, { batches, ...read }, { preview, pick, who, today }) =>
  previewOrStore(context, asker, preview, async ({ reader, member, store }) => {
    refuseStranger(member, 'who', who);
    const answer = { added: 0, unchanged: 0, ...read, ...(preview && { events: [] }) };
    let first = 0;
    for await (const entries of batches()) {
      const held = await readByIds(seeingSurprises(reader), member, 'events', possibleIds(entries));
      const matched = matchEntries(entries, held);
      const plan = planEvents(matched, { pick, who, first });
      await store(
        (records) => plan.writes.forEach(({ id, fields }) => records.save('events', id, fields)),
        (records) => plan.writes.forEach(({ id }) => records.find('events', id)),
      );
      first += entries.length;
      answer.added += plan.added;
      answer.unchanged += plan.unchanged;
      answer.skipped.push(...plan.skipped);
      answer.events?.push(...matched.map((entry) => describeEntry(entry, today)));
    }
    return answer;
  });

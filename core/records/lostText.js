/**
 * Finds typed text that a write leaves in no record. A change names the texts that its writer could
 * see, by their fingerprints; replacing one of those is meant, and replacing any other is not.
 */
import { derivedId } from './ids.js';
import { authorOf, withGroups } from './merge.js';
import { contentOf, isErased, isLive, viewOf } from './record.js';

const fingerprint = (text) => derivedId('text', text).slice(-12);

/** The fingerprints of a record's texts. */
export const textsIn = ({ texts = [] }, record) =>
  isLive(record) ? texts.flatMap((field) => (record[field] ? fingerprint(record[field]) : [])) : [];

/** What is left of a deleted record, as one member may read it. */
function remainsOf(definition, after, userId) {
  const view = !isLive(after) && !isErased(after) && viewOf(definition, after, userId);
  return view && !view.withheld ? contentOf(view) : null;
}

const keep = (definition, userId, holder, lost, after) => ({
  userId,
  // A record that is found by its day needs that day to be written again.
  fields: { ...withGroups(definition, holder, lost), ...(holder.day && { day: holder.day }) },
  record: remainsOf(definition, after, userId),
});

/** Each `{userId, fields, record}` that keeps some of a record's texts for whoever typed them. */
export function keptTexts(definition, record, fields, after) {
  const authors = new Set(fields.map((field) => authorOf(record, field)));
  return [...authors].map((author) => {
    const own = fields.filter((field) => authorOf(record, field) === author);
    return keep(definition, author, record, own, after);
  });
}

/**
 * The same for what a write loses, or replaces unseen.
 * @param write `{before, after, fields, userId, seen}`
 */
export function lostTexts(definition, { before, after, fields, userId, seen }) {
  const lostFrom = (holder) =>
    (definition.texts ?? []).filter(
      (field) =>
        holder[field] &&
        !(isLive(after) && after[field] === holder[field]) &&
        !seen.includes(fingerprint(holder[field])),
    );
  const own = lostFrom(fields);
  return [
    ...(own.length > 0 ? [keep(definition, userId, fields, own, after)] : []),
    ...(isLive(before) ? keptTexts(definition, before, lostFrom(before), after) : []),
  ];
}

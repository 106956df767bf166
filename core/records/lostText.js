/**
 * Finds typed text that a write leaves in no record. A change names the texts that its writer could
 * see, by their fingerprints; replacing one of those is meant, and replacing any other is not.
 */
import { derivedId } from './ids.js';
import { authorOf, stampKey, withGroups } from './merge.js';
import { contentOf, isErased, isLive, isShown, textsOf, typedFieldsOf, viewOf } from './record.js';

const fingerprint = (text) => derivedId('text', text).slice(-12);

/** The fingerprints of a record's texts. */
export const textsIn = (definition, record) =>
  isShown(definition, record)
    ? typedFieldsOf(definition)
        .flatMap((field) => textsOf(record[field]))
        .map(fingerprint)
    : [];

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
  const { texts = [] } = definition;
  const stays = isShown(definition, after);
  // Lists merge item by item, so an item is lost only together with its record.
  const lostFrom = (holder) =>
    (stays
      ? texts.filter((field) => after[field] !== holder[field])
      : typedFieldsOf(definition)
    ).filter((field) => textsOf(holder[field]).some((text) => !seen.includes(fingerprint(text))));
  // A record that a rule can take away was made by one, so only later writes to it were typed.
  const isRules = after.deletedByRule || (isLive(after) && !stays);
  const wasTyped = (field) => !isRules || before.stamps[stampKey(definition, field)];
  const own = lostFrom(fields);
  const replaced = isShown(definition, before) ? lostFrom(before).filter(wasTyped) : [];
  return [
    ...(own.length > 0 ? [keep(definition, userId, fields, own, after)] : []),
    ...keptTexts(definition, before, replaced, after),
  ];
}

/** How a date's id and its UID in a calendar file lead to each other. */
import { derivedId } from '../records/ids.js';

const OWN_SUFFIX = '@couple-wallet';

/** The id that an imported event gets in a couple, so that importing it again finds it. */
export const importedId = (coupleId, uid) => derivedId('import', coupleId, uid);

/** A date's UID. An imported one keeps its own, but a copy of it does not. */
export const uidOf = ({ id, coupleId, sourceUid }) =>
  sourceUid && importedId(coupleId, sourceUid) === id ? sourceUid : `${id}${OWN_SUFFIX}`;

/** The id of the date that a UID was made from, if this app made it. */
export const exportedIdOf = (uid) =>
  uid.endsWith(OWN_SUFFIX) ? uid.slice(0, -OWN_SUFFIX.length) : undefined;

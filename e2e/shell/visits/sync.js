/** The presses that lead to "Needs a look". `everySheet.test.js` describes the shape. */
import { MARKUP, TODAY } from '../markup.js';

export function seed({ world, a, dateEventId }) {
  const at = `${TODAY}T00:00:00Z`;
  const kept = { reason: 'overwritten', at, kind: 'events', recordId: dateEventId };
  return world.seed(a, [
    { kind: 'keptChanges', fields: { ...kept, fields: { memo: `Lost ${MARKUP}` } } },
  ]);
}

export default { Home: [['needsALook', 'Needs a look']] };

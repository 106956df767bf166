/** The named changes that every kind has: a plain edit, a delete, Undo, and a restored record. */
import { notFound } from '../problem.js';
import { withFields } from '../values.js';
import { partnersRecord } from './records.js';
import { isErased } from './record.js';
import { restoreRecord } from './restore.js';
import { undoSteps } from './undo.js';

/** The id that a save means. Where a kind derives its ids, the fields decide. */
export function idToSave(definition, { id, fields }, { user, partner }) {
  const own = definition.idOf?.(fields, user.id);
  if (!own) return id;
  if (partner && id !== own && id === definition.idOf(fields, partner.id)) throw partnersRecord();
  return own;
}

/** What a plain edit or delete does, unless its kind has a `write` of its own. Returns the id. */
export function plainWrite(records, kind, { action, id, fields, opened }) {
  if (action === 'delete') records.remove(kind, id);
  else records.save(kind, id, fields, { opened });
  return id;
}

function write(records, kind, details) {
  const own = records.kinds[kind].write;
  return own ? own(records, details) : plainWrite(records, kind, details);
}

const anyFields = (z) => z.looseObject({});

export default {
  save: {
    args: ({ z, id, kindName }) => ({
      kind: kindName,
      id,
      fields: anyFields(z),
      opened: z.optional(anyFields(z)),
      options: z.optional(anyFields(z)),
      // An edit that must not create the record.
      existing: z.optional(z.boolean()),
    }),
    run(records, { kind, existing, ...details }) {
      const definition = records.kinds[kind];
      const id = existing ? details.id : idToSave(definition, details, records);
      const stored = records.toWrite(kind, id);
      const isMissing = !stored || isErased(stored);
      if (existing && isMissing && !definition.existsUnstored?.(records, id)) throw notFound();
      return write(records, kind, withFields(details, { id, action: 'save' }));
    },
  },

  delete: {
    args: ({ z, id, kindName }) => ({ kind: kindName, id, options: z.optional(anyFields(z)) }),
    run(records, { kind, ...details }) {
      if (records.kinds[kind].single) throw notFound();
      records.toWrite(kind, details.id);
      return write(records, kind, { ...details, action: 'delete' });
    },
  },

  revert: {
    args: ({ z, id, kindName }) => ({
      kind: kindName,
      of: z.string(),
      steps: z.array(
        z.object({
          kind: kindName,
          id,
          was: z.nullable(anyFields(z)),
          became: z.nullable(anyFields(z)),
          followed: z.boolean(),
          created: z.boolean(),
        }),
      ),
    }),
    // The phone's steps come from its own copy, so those of the change's latest run are truer.
    run: (records, { of, steps }, { undoOf }) => undoSteps(records, undoOf?.(of) ?? steps),
  },

  restore: {
    args: ({ z, id, instant, kindName }) => {
      const [someId, someInstant] = [z.optional(id), z.optional(instant)];
      const record = z.looseObject({
        id,
        updatedAt: instant,
        deletedAt: someInstant,
        followedAt: someInstant,
        stamps: z._default(z.record(z.string(), instant), {}),
        replacedStamps: z.optional(z.array(instant)),
        revivals: z.optional(z.int32().check(z.minimum(1))),
        authors: z.optional(z.record(z.string(), id)),
        updatedBy: someId,
      });
      return { kind: kindName, record };
    },
    run: (records, { kind, record }) => restoreRecord(records, kind, record),
  },
};

/** Photos' records in the three-device property test. Their pictures are in e2e/photos. */
import assert from 'node:assert/strict';
import { PHOTO_LIMITS } from '@couple-wallet/core/photos/limits';

const oneOf = (records, choice) => records[choice % records.length];

export const steps = {
  async addPhoto({ phone, choice }) {
    const date = oneOf(phone.list('events'), choice);
    if (date) await phone.save('photos', null, { dateEventId: date.id });
  },

  async movePhoto({ phone, choice }) {
    const photo = oneOf(phone.list('photos'), choice);
    if (photo) await phone.save('photos', photo.id, { position: -choice });
  },

  async deletePhoto({ phone, choice, undoable }) {
    const photo = oneOf(phone.list('photos'), choice);
    if (photo) undoable(await phone.change('delete', { kind: 'photos', id: photo.id }));
  },
};

/** A photo shows exactly while its date does, never on the partner's surprise, and ten at most. */
export function check({ phones }) {
  for (const phone of phones) {
    for (const { dateEventId, setAsideAt } of phone.list('photos')) {
      const date = phone.get('events', dateEventId);
      assert.equal(Boolean(date && !date.skipped), !setAsideAt);
      assert.ok(!date?.withheld);
      const siblings = phone.state.tables.photos.by('dateEventId', dateEventId);
      assert.ok(siblings.length <= PHOTO_LIMITS.perDate);
    }
  }
}

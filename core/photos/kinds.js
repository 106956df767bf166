/**
 * A photo as a kind of record. Its picture travels apart, and the server sets `bytes` once it has
 * it. No restore carries `bytes`, so a restored server that lacks the picture asks for it again.
 */
import { ensureDateRecord } from '../calendar/storedDates.js';
import { Problem, notFound } from '../problem.js';
import { createdAtOf } from '../records/merge.js';
import { RETENTION_MS, erased, isLive } from '../records/record.js';
import { fieldsFromDate } from './dates.js';
import { PHOTO_LIMITS } from './limits.js';

const FURTHEST_POSITION = 1_000_000;

const isHidden = ({ hiddenBy }, userId) => Boolean(hiddenBy) && hiddenBy !== userId;

const nextPosition = (photos) => Math.max(0, ...photos.map(({ position }) => position)) + 1;

function dateToHold(records, { dateEventId }) {
  const date = ensureDateRecord(records, dateEventId);
  if (!date) throw new Problem('photo_date_gone', 'The date is not in the calendar');
  if (isHidden(date, records.user.id)) {
    throw new Problem('forbidden', 'Only its planner can add photos to a surprise');
  }
  return date;
}

function admit(records, photo) {
  const dateEventId = dateToHold(records, photo).id;
  const others = records.by('photos', 'dateEventId', dateEventId);
  const max = PHOTO_LIMITS.perDate;
  if (others.length >= max) {
    throw new Problem('too_many_photos', `A date holds ${max} photos at most`, { params: { max } });
  }
  return { ...photo, dateEventId, position: photo.position ?? nextPosition(others) };
}

function beforeStore(records, record, { before }) {
  if (!isLive(record)) return record;
  const isMoved = isLive(before) && before.dateEventId !== record.dateEventId;
  // One that a restore brings back may belong to a deleted date, and stays set aside with it.
  const isArriving = !isLive(before) && !record.setAsideAt;
  const photo = isMoved || isArriving ? admit(records, record) : record;
  return { ...photo, ...fieldsFromDate(records, photo, records.find('events', photo.dateEventId)) };
}

function write(records, { action, id, fields, opened }) {
  if (isHidden(records.find('photos', id) ?? {}, records.user.id)) throw notFound();
  if (action === 'delete') records.remove('photos', id);
  else records.save('photos', id, fields, { opened });
  return id;
}

/** Its date has been deleted for as long as anything deleted is kept, so it waits no further. */
function eraseWithDate(records, { id }) {
  records.followRemove('photos', id);
  records.draft.put('photos', id, erased({}, records.find('photos', id)));
}

const photos = {
  owner: 'couple',
  defaults: { position: null, bytes: null, hiddenBy: null, setAsideAt: null },
  fields: ({ z, id, wholeNumber }) => ({
    dateEventId: id,
    position: z.nullable(wholeNumber(-FURTHEST_POSITION, FURTHEST_POSITION)),
  }),
  derivedFields: ({ z, id, instant }) => ({
    hiddenBy: z.nullable(id),
    setAsideAt: z.nullable(instant),
  }),
  dayOf: (photo) => createdAtOf(photo).slice(0, 10),
  indexes: {
    dateEventId: (photo) => photo.dateEventId,
    inCalendar: (photo) => (photo.setAsideAt ? null : 'yes'),
  },
  phoneIndexes: { waiting: (photo) => (photo.bytes || photo.setAsideAt ? null : 'yes') },
  write,
  beforeStore,
  viewFor: (photo, userId) => (isHidden(photo, userId) ? null : photo),
  dueAt: (records, { setAsideAt }) =>
    setAsideAt && new Date(Date.parse(setAsideAt) + RETENTION_MS).toISOString(),
  onDue: eraseWithDate,
};

export default { photos };

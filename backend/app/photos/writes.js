/** Storing pictures, within a couple's room, and erasing those whose records were erased. */
import { randomUUID } from 'node:crypto';
import { PHOTO_LIMITS, megabytes } from '@couple-wallet/core/photos/limits';
import { Problem, notFound } from '@couple-wallet/core/problem';
import { sql } from 'kysely';
import { runOnRecords } from '../sync/apply.js';
import { inTransaction } from '../sync/inTransaction.js';
import { refuseIfCoupleChanged } from '../sync/members.js';
import { once } from '../sync/receipts.js';
import { keyColumnOf } from '../sync/rows.js';

const ERASED_AT_ONCE = 50;

const withRecords = (db) =>
  db
    .selectFrom('photoFiles')
    .innerJoin('records', (join) =>
      join
        .onRef('records.feed', '=', 'photoFiles.feed')
        .on('records.kind', '=', 'photos')
        .onRef('records.id', '=', 'photoFiles.id'),
    );

function refuseOver(limit, bytes, code, what) {
  if (bytes <= limit) return;
  const params = { megabytes: megabytes(limit) };
  const message = `A couple's ${what} can take ${params.megabytes} MB at most`;
  throw Object.assign(new Problem(code, message, { params }), { status: 413 });
}

/** Deleting a photo makes room at once, though its picture is kept a while for Undo. */
async function refuseIfNoRoom({ tx, context }, feed, wanted) {
  const inCalendar = sql.ref(keyColumnOf(context.rules.kinds.photos, 'inCalendar'));
  const bytes = sql.ref('photoFiles.bytes');
  const sums = await withRecords(tx)
    .select([
      sql`sum(case when ${inCalendar} is null then 0 else ${bytes} end)`.as('live'),
      sql`sum(${bytes})`.as('kept'),
    ])
    .where('photoFiles.feed', '=', feed)
    .executeTakeFirst();
  const { coupleBytes, coupleBytesWithDeleted } = PHOTO_LIMITS;
  refuseOver(coupleBytes, Number(sums.live) + wanted, 'photos_full', 'photos');
  const kept = Number(sums.kept) + wanted;
  refuseOver(coupleBytesWithDeleted, kept, 'deleted_photos_full', 'photos and deleted photos');
}

/** `prepare(records)` gives the photo's record. One that has its picture already keeps it. */
async function storePicture(transaction, member, { picture, thumbnail }, prepare) {
  const [feed, bytes] = [member.coupleId, picture.length + thumbnail.length];
  if (!feed) throw notFound();
  const { result: photo } = await runOnRecords(transaction, member, (records) => {
    const found = prepare(records);
    if (!found.bytes) records.follow('photos', found.id, { bytes });
    return found;
  });
  if (photo.bytes) return photo.id;
  await refuseIfNoRoom(transaction, feed, bytes);
  const file = { bytes, thumbnail, picture };
  await transaction.tx
    .insertInto('photoFiles')
    .values({ feed, id: photo.id, ...file })
    .onConflict((conflict) => conflict.columns(['feed', 'id']).doUpdateSet(file))
    .execute();
  return photo.id;
}

/** Adds a photo to a date, and returns its id. `sizes` is from `preparePicture`. */
export const addPhoto = (context, writer, dateEventId, sizes) =>
  inTransaction(context, writer, (transaction, member) => {
    refuseIfCoupleChanged(member, writer);
    const id = randomUUID();
    return once(transaction, writer, { kind: 'photos' }, () =>
      storePicture(transaction, member, sizes, (records) =>
        records.save('photos', id, { dateEventId }),
      ),
    );
  });

/** Gives a photo's record its picture. */
export const fillPhoto = (context, writer, id, sizes) =>
  inTransaction(context, writer, (transaction, member) =>
    storePicture(transaction, member, sizes, (records) => {
      const photo = records.get('photos', id);
      if (!photo) throw notFound();
      return photo;
    }),
  );

/** Removes each picture whose record has been erased. */
export async function erasePhotoFiles({ database }) {
  const erased = (db) =>
    withRecords(db)
      .select(['photoFiles.feed', 'photoFiles.id'])
      .where('sortKey', 'is', null)
      .where('eraseAt', 'is', null)
      .limit(ERASED_AT_ONCE);
  while (await erased(database.db).executeTakeFirst()) {
    await database.transact((tx) =>
      tx
        .deleteFrom('photoFiles')
        .where(({ eb, refTuple }) => eb(refTuple('feed', 'id'), 'in', erased(tx)))
        .execute(),
    );
  }
}

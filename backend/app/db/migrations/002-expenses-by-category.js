/** Lets a category be found unused without reading every expense. */
import { sql } from 'kysely';

export const up = ({ schema }) =>
  schema
    .createIndex('records_categoryId')
    .on('records')
    .columns(['feed', 'categoryId'])
    .where(sql.ref('categoryId'), 'is not', null)
    .execute();

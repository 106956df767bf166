/** The choices that an import takes in its query string. */
import { SIGN_NAME_LIMIT } from '@couple-wallet/core/cycle/defaults';
import { id, rule, text, wholeNumber } from '@couple-wallet/core/fields';
import { DAY_ORDERS, ENCODINGS, SHEET_ROLES } from '@couple-wallet/core/transfer/sheetRoles';
import * as z from 'zod/mini';
import { queryNumber } from '../http/input.js';

const MOST_POSITIONS = 500;
const LONGEST_FILE_NAME = 255;

const flag = z.optional(z.stringbool());
const position = wholeNumber(0, MOST_POSITIONS);
const ticks = z.optional(
  z.string().check(rule((hex) => /^[\da-f]*$/i.test(hex), 'bad_value', 'must be hexadecimal')),
);

const readText = (read, schema) =>
  z.optional(z.pipe(z.pipe(z.string(), z.transform(read)), schema));

/** JSON in a query string. What is not JSON stays text, for the schema to refuse or take. */
const json = (schema) =>
  readText((written) => {
    try {
      return JSON.parse(written);
    } catch {
      return written;
    }
  }, schema);

const ofEveryFile = {
  preview: flag,
  heartbeat: queryNumber(z.number().check(z.gte(0.01), z.lte(60))),
  encoding: z.optional(z.enum(ENCODINGS)),
};

const ofSheet = ({ offered, special, meanings }) => ({
  tab: queryNumber(position),
  header: queryNumber(position),
  columns: readText(
    (list) => list.split(',').map((role) => role || null),
    z.array(z.nullable(z.enum([...offered, ...special]))),
  ),
  words: json(z.array(z.tuple([position, z.string(), z.enum(Object.values(meanings).flat())]))),
  order: z.optional(z.enum(DAY_ORDERS)),
  year: queryNumber(wholeNumber(1900, 2999)),
});

/** Each import's query schema, by what it imports. */
export const CHOICES = {
  logs: z.object({
    ...ofEveryFile,
    ...ofSheet(SHEET_ROLES.logs),
    share: flag,
    restore: flag,
    signs: json(z.union([z.literal('all'), z.array(text(SIGN_NAME_LIMIT))])),
  }),
  events: z.object({ ...ofEveryFile, pick: ticks, who: z.optional(id) }),
  wallet: z.object({
    ...ofEveryFile,
    ...ofSheet(SHEET_ROLES.wallet),
    thousands: flag,
    pick: ticks,
    payer: z.optional(id),
    payers: json(z.array(id)),
    categories: json(z.record(z.string(), z.union([z.literal('new'), id]))),
    offset: flag,
    name: z.optional(text(LONGEST_FILE_NAME)),
  }),
};

/** How much one import may hold. */

const MB = 1024 * 1024;

/** A calendar, spreadsheet or JSON file, which is read whole. */
export const MOST_TEXT_BYTES = 20 * MB;

/** Apple Health's XML, zipped or not, which is streamed. */
export const MOST_STREAMED_BYTES = 2048 * MB;

/** The XML inside a workbook, once it is unpacked. */
export const MOST_WORKBOOK_BYTES = 32 * MB;

/** Rows of a wallet file, whether or not they are imported. Their ticks must fit in an address. */
export const MOST_WALLET_ROWS = 30_000;

/** Events in a calendar or days in a health file; also the rows that may be skipped. */
export const MOST_RECORDS = 20_000;

/** A size limit as people say it. */
export const describeLimit = (bytes) =>
  bytes >= 1024 * MB ? `${bytes / (1024 * MB)} GB` : `${bytes / MB} MB`;

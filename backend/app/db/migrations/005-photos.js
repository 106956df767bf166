/** The tables of photos. */

/** What a backup copies, each after the tables that it points to. */
export const backedUpTables = [];

/** What a restore empties. */
export const sessionTables = [];

export async function up() {}

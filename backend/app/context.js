/** What every feature's reads and writes are given. */
import { RULES } from '@couple-wallet/core/records/rules';
import { predictionOf } from './health/reads.js';
import { refreshPrediction } from './health/writes.js';
import { meOf } from './sync/members.js';

/**
 * The context around a database and a clock. Beside those and the settings, it holds all that
 * sync/ knows of the features:
 * - `rules`: the kinds of record and the named changes
 * - `afterWrites`: each is called with `(transaction, member, written)` before a commit
 * - `derived`: by kind, what a member is sent beside the records
 * @param now the time in milliseconds
 */
export const createContext = ({ database, now = Date.now, settings = {} }) => ({
  database,
  now,
  settings,
  rules: RULES,
  afterWrites: [refreshPrediction],
  derived: { me: meOf, prediction: predictionOf },
});

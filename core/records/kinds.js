/**
 * Every kind of synced record, each after those that it can point to.
 * docs/architecture.md describes the parts of a definition.
 */
import accounts from '../accounts/kinds.js';
import calendar from '../calendar/kinds.js';
import cycle from '../cycle/kinds.js';
import photos from '../photos/kinds.js';
import transfer from '../transfer/kinds.js';
import wallet from '../wallet/kinds.js';
import { keptChanges } from './keptChanges.js';

export const KINDS = {
  ...accounts,
  ...calendar,
  ...transfer,
  ...wallet,
  ...photos,
  ...cycle,
  keptChanges,
};

/** The kinds and every named change: all that is needed to run a queue, on a phone or a server. */
import calendar from '../calendar/changes.js';
import cycle from '../cycle/changes.js';
import photos from '../photos/changes.js';
import wallet from '../wallet/changes.js';
import common from './changes.js';
import { KINDS } from './kinds.js';

export const RULES = {
  kinds: KINDS,
  changes: { ...common, ...calendar, ...cycle, ...photos, ...wallet },
};

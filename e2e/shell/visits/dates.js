/** The presses that lead to the sheets of dates. `everySheet.test.js` describes the shape. */
import { DATE } from '../markup.js';

export default {
  Dates: [
    ['date', 'Add date'],
    [
      'dateDetail',
      DATE,
      ['dateLinks', 'Link expenses'],
      ['dateMemory', 'Add a memory'],
      ['dateMove', 'Move to another day'],
    ],
    ['dateOptions', 'Calendar options'],
  ],
};

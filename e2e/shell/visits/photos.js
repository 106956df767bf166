/** The presses that lead to the sheets of photos. `everySheet.test.js` describes the shape. */
import { SMALL_JPEG } from '../../../backend/app/photos/testing/pictures.js';
import { DATE } from '../markup.js';

export const seed = ({ a, dateEventId }) => a.post(`/events/${dateEventId}/photos`, SMALL_JPEG);

export default {
  Dates: [['dateDetail', DATE, ['photo', 'Photo 1 of 1']]],
  'Dates/Past dates': [['dateReview', 'Year in review']],
};

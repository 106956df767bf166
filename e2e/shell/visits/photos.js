/** The presses that lead to the sheets of photos. `everySheet.test.js` describes the shape. */

export default {
  'Dates/Past dates': [['dateReview', 'Year in review']],
};

/** The texts and the day of the couple whose screens `everySheet.test.js` visits. */

export const TODAY = '2027-03-10';
// Also what the translation library would expand, if it were given the chance.
export const MARKUP = '<b>$t(x){{y}}$&</b>';
/** The title of its dates. */
export const DATE = `Date ${MARKUP}`;

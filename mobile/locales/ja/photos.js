/** A date's photos. */
export default {
  month: { us: 'ふたり' },
};

export const errors = {};

/** A date's photos. */
export default {
  month: { us: 'Us' },
};

export const errors = {};

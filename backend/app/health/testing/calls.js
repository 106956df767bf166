/** Valid input for this feature's routes, which the tests of access and bad input go through. */

export const fields = (text) => ({
  tracking: { pauses: [{ from: '2027-01-01', to: '2027-01-02', reason: text }], whatHelps: text },
  signs: { name: text },
  logs: { day: '2027-03-01', periodFlag: 'start', symptoms: ['cramps'], note: text },
});

export const calls = () => ({ 'GET /prediction': {} });

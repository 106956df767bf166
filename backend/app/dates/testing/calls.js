/** Valid input for this feature's routes, which the tests of access and bad input go through. */

export const fields = (text) => ({
  events: {
    title: text,
    startsAt: '2027-03-06T01:00:00Z',
    timezone: 'Asia/Tokyo',
    repeat: 'FREQ=WEEKLY',
    checklist: [{ text, done: false }],
  },
});

export const calls = () => ({ 'GET /events': { query: { from: '2027-03-01', to: '2027-03-31' } } });

/** Valid input for this feature's routes, which the tests of access and bad input go through. */

export const calls = () => ({
  'POST /me/feed': { body: { language: 'ja', timezone: 'UTC' } },
  'GET /me/feed': {},
  'DELETE /me/feed': {},
  'GET /feed/:id.ics': { open: true, id: 'no-such-token' },
});

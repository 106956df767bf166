/** Valid input for this feature's routes, which the tests of access and bad input go through. */

export const calls = () => ({
  'POST /couples/invite': { last: 2 },
  'POST /couples/join': { last: 2, body: { code: 'AAAAAA' } },
  'POST /couples/unlink': { last: 3 },
});

/** Valid input for this feature's routes, which the tests of access and bad input go through. */

export const calls = (ids) => ({
  'GET /changes': { query: { since: '' } },
  'POST /changes': {
    body: {
      changes: [
        { key: 'k', name: 'save', args: { kind: 'deposits', id: ids.deposits, fields: {} } },
      ],
    },
  },
  'GET /departures/:id': { open: true, id: '00000000-0000-4000-8000-000000000000' },
});

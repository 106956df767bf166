/** Valid input for this feature's routes, which the tests of access and bad input go through. */

const bytes = (...lines) => new TextEncoder().encode(lines.join('\r\n'));
const EVENT = ['BEGIN:VEVENT', 'UID:1', 'SUMMARY:Tea', 'DTSTART:20270301T010000Z', 'END:VEVENT'];

export const calls = () => ({
  'GET /logs/export': {},
  'GET /events/export': {},
  'GET /wallet/export': {},
  'GET /wallet/imports': {},
  'DELETE /wallet/imports/:id': {},
  'POST /wallet/import': {
    query: { columns: 'date,spent' },
    body: bytes('date,amount', '2027-02-01,300'),
  },
  'POST /logs/import': { body: bytes('date,mood', '2027-02-01,3') },
  'POST /events/import': { body: bytes('BEGIN:VCALENDAR', ...EVENT, 'END:VCALENDAR') },
});

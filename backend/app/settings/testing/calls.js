/** Valid input for this feature's routes, which the tests of access and bad input go through. */

export const fields = () => ({
  settings: { closingDay: 3, timezone: 'Asia/Tokyo', togetherSince: '2020-02-02' },
  preferences: { language: 'ja', morningPromptTime: '06:45' },
});

export const calls = () => ({
  'GET /me': {},
  'GET /me/export': {},
  'GET /me/devices': {},
  'PUT /me/device': { body: { token: 'device', platform: 'web' } },
  'PATCH /me': { last: 1, body: { displayName: 'Renamed', isTracker: false, timezone: 'UTC' } },
  'DELETE /me': { last: 1, body: { password: 'not the password' } },
});

/** What the tests that open every sheet give to this folder's. */
const PHOTO_ID = 'f0000000-0000-4000-8000-000000000000';

export const records = ({ id }) => ({
  photos: [{ id: PHOTO_ID, dateEventId: id, position: 1, bytes: null }],
});

export default ({ id }) => ({ photo: { id: PHOTO_ID, dateId: id } });

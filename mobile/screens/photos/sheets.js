/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  photo: () => import('./PhotoSheet'),
};

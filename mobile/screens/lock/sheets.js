/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  lock: () => import('./LockSheet'),
};

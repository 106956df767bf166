/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  confirm: () => import('./ConfirmSheet'),
};

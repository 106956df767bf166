/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  server: () => import('./ServerSheet'),
};

/** This folder's sheets, by the name that `openSheet` takes. */
export default { needsALook: () => import('./NeedsALookSheet') };

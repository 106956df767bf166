/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  entry: () => import('./EntrySheet'),
  report: () => import('./ReportSheet'),
};

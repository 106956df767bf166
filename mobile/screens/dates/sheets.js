/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  date: () => import('./form/DateSheet'),
  dateDetail: () => import('./detail/DetailSheet'),
  dateLinks: () => import('./LinksSheet'),
  dateMemory: () => import('./MemorySheet'),
  dateMove: () => import('./MoveSheet'),
  dateOptions: () => import('./OptionsSheet'),
  dateReview: () => import('./ReviewSheet'),
};

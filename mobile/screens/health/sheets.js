/** This folder's sheets, by the name that `openSheet` takes. */
export default {
  log: () => import('./LogSheet'),
  period: () => import('./PeriodSheet'),
  pastStarts: () => import('./PastStartsSheet'),
  cycleHistory: () => import('./HistorySheet'),
  cycleMethod: () => import('./MethodSheet'),
  cyclePause: () => import('./PauseSheet'),
  healthSharing: () => import('./SharingSheet'),
  whatHelps: () => import('./WhatHelpsSheet'),
  ownSigns: () => import('./OwnSignsSheet'),
  ownSign: () => import('./OwnSignSheet'),
  doctorSummary: () => import('./SummarySheet'),
};

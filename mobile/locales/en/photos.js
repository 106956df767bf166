/** A date's photos, the year's album, and the month's bar and legend. */
export default {
  month: {
    us: 'Us',
    planOf: '{{title}} ({{name}})',
    plans_one: '{{count}} plan',
    plans_other: '{{count}} plans',
    noPlans: 'No plans',
  },

  title: 'Photos',
  count_one: '{{count}} photo',
  count_other: '{{count}} photos',
  nth: 'Photo {{number}} of {{count}}',
  addFrom: { library: 'Add photos', camera: 'Camera' },
  previous: 'Previous photo',
  next: 'Next photo',
  save: 'Save a copy',
  makeCover: 'Show first',
  isCover: 'Shown first',
  delete: 'Delete',
  deleted: 'Photo deleted',
  gone: 'This photo is no longer here.',

  waiting: 'Not uploaded yet',
  waitingHint: 'It comes once the phone that added it is online with the app open.',
  waitingCount_one: '{{count}} photo is waiting to upload from the phone that added it.',
  waitingCount_other: '{{count}} photos are waiting to upload from the phone that added them.',
  refused_one: '{{count}} photo is only on this device',
  refused_other: '{{count}} photos are only on this device',
  retry: 'Try again',
  away: 'This photo is not on this device',
  awayHint: 'It shows when you are online again.',

  export: 'Export photos',
  exporting: 'Packing the photos…',
  usage_one: '{{count}} photo, {{size}} of {{max}} MB',
  usage_other: '{{count}} photos, {{size}} of {{max}} MB',

  review: {
    album: 'Album',
    figures: 'Spending and places',
    couple: '{{first}} & {{second}}',
    fact: '{{name}}: {{value}}',
    keep: 'Print or save as PDF',
    hint: 'Add photos or a few words to a past date, and it joins this year’s album.',
  },
};

export const errors = {
  not_a_picture: 'That file is not a picture that can be read.\nUse a JPEG, PNG or WebP.',
  photo_too_large: 'A photo can be {{megabytes}} MB and {{megapixels}} megapixels at most.',
  too_many_photos: 'A date holds {{max}} photos at most.',
  photos_full: 'Your photos have filled their {{megabytes}} MB.\nExport them, then delete some.',
  deleted_photos_full:
    'Too many photos were deleted in the last 30 days.\nThey make room again as they are erased.',
  photo_not_uploaded: 'This photo has not been uploaded yet.',
  photo_date_gone: 'The date of this photo is no longer in the calendar.',
  camera_refused: 'The app may not use the camera.\nAllow it in the phone’s settings.',
};

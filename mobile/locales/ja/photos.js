/** A date's photos, the year's album, and the month's bar and legend. */
export default {
  month: {
    us: 'ふたり',
    planOf: '{{title}}（{{name}}）',
    plans_one: '予定{{count}}件',
    plans_other: '予定{{count}}件',
    noPlans: '予定なし',
  },

  title: '写真',
  count_one: '写真{{count}}枚',
  count_other: '写真{{count}}枚',
  nth: '写真 {{number}}/{{count}}',
  addFrom: { library: '写真を追加', camera: 'カメラ' },
  previous: '前の写真',
  next: '次の写真',
  save: '端末に保存',
  makeCover: '表紙にする',
  isCover: '表紙の写真',
  delete: '削除',
  deleted: '写真を削除しました',
  gone: 'この写真はもうありません。',

  waiting: 'アップロード待ち',
  waitingHint: '追加した端末がオンラインでアプリを開くと届きます。',
  waitingCount_one: '{{count}}枚の写真が、追加した端末からのアップロードを待っています。',
  waitingCount_other: '{{count}}枚の写真が、追加した端末からのアップロードを待っています。',
  refused_one: '{{count}}枚の写真はこの端末にしかありません',
  refused_other: '{{count}}枚の写真はこの端末にしかありません',
  retry: 'もう一度試す',
  away: 'この写真は端末にありません',
  awayHint: 'オンラインに戻ると表示されます。',

  export: '写真を書き出す',
  exporting: '写真をまとめています…',
  usage_one: '{{count}}枚、{{size}} / {{max}} MB',
  usage_other: '{{count}}枚、{{size}} / {{max}} MB',

  review: {
    album: 'アルバム',
    figures: 'お金と場所',
    couple: '{{first}}と{{second}}',
    fact: '{{name}}：{{value}}',
    keep: '印刷・PDFで保存',
    hint: '過去のデートに写真やひとことを残すと、この年のアルバムに載ります。',
  },
};

export const errors = {
  not_a_picture: 'このファイルは画像として読み込めません。\nJPEG、PNG、WebPを使ってください。',
  photo_too_large: '写真は{{megabytes}} MB、{{megapixels}}メガピクセルまでです。',
  too_many_photos: '写真は1つのデートに{{max}}枚までです。',
  photos_full:
    '写真の容量（{{megabytes}} MB）がいっぱいです。\n書き出してから、いくつか削除してください。',
  deleted_photos_full:
    'この30日間に削除した写真が多すぎます。\n完全に消去されると、また追加できます。',
  photo_not_uploaded: 'この写真はまだアップロードされていません。',
  photo_date_gone: 'この写真のデートはカレンダーにありません。',
  camera_refused: 'カメラを使えません。\n端末の設定で許可してください。',
};

/** The wording of each Problem code. It stands under its field, so it does not name the field. */
import { errors as auth } from './auth';
import { errors as dates } from './dates';
import { errors as health } from './health';
import { errors as lock } from './lock';
import { errors as photos } from './photos';
import { errors as transfer } from './transfer';
import { errors as wallet } from './wallet';

export default {
  ...auth,
  ...dates,
  ...health,
  ...lock,
  ...photos,
  ...transfer,
  ...wallet,

  required: 'この項目は必須です。',
  too_long: '{{max}}文字以内で入力してください。',
  too_short: '{{min}}文字以上で入力してください。',
  too_many: '{{max}}件までです。',
  bad_text: '保存できない文字が含まれています。',
  bad_value: 'この値は使えません。',
  bad_day: '1900年から2999年までの日付を選んでください。',
  bad_time: '時刻を選んでください。',
  bad_zone: '一覧からタイムゾーンを選んでください。',
  not_a_number: '数字で入力してください。',
  number_range: '{{min}}から{{max}}までの整数を入力してください。',
  ends_before_start: '終了は開始より後にしてください。',

  unauthorized: 'ログインの有効期限が切れました。もう一度ログインしてください。',
  too_many_requests: 'サーバーが混み合っています。少し待ってからお試しください。',
  not_linked: '先にパートナーと連携してください。',
  forbidden: '本人だけが変更できます。',
  not_found: 'この記録はすでに削除されています。',
  unknown_reference: '選択した項目が見つかりません。選び直してください。',
  too_large: 'サイズが大きすぎて送信できません。',
  disk_full: 'サーバーの空き容量がありません。管理者に連絡してください。',
  database_unavailable: 'サーバーが一時的にデータベースを利用できません。',
  server_error: 'サーバーで問題が発生しました。もう一度お試しください。',

  couple_changed: '連携を解除する前の記録です。',

  storage_full: '端末の空き容量が足りません。空きを増やして、もう一度お試しください。',
  unreachable: '接続できません\n通信環境を確認して、もう一度お試しください。',
  timeout: 'サーバーから応答がありません。もう一度お試しください。',
  storage_limit: '記録がサーバーの上限（{{megabytes}} MB）に達しました。',
  queue_full: '未送信の変更が多すぎます。サーバーに接続してから、もう一度お試しください。',
  server_too_old: 'サーバーがこのアプリより古いバージョンです。更新されると送信されます。',
  sync_fault: '同期中にアプリで問題が起きました。開き直すか、更新してください。',
  unknown: '問題が発生しました。もう一度お試しください。',
};

/** The wording of each Problem code. It stands under its field, so it does not name the field. */
export default {
  required: 'この項目は必須です。',
  too_long: '{{max}}文字以内で入力してください。',
  too_short: '{{min}}文字以上で入力してください。',
  too_many: '{{max}}件までです。',
  bad_text: '保存できない文字が含まれています。',
  bad_value: 'この値は使えません。',
  bad_email: 'name@example.com の形式で入力してください。',
  bad_day: '1900年から2999年までの日付を選んでください。',
  bad_time: '時刻を選んでください。',
  bad_zone: '一覧からタイムゾーンを選んでください。',
  not_a_number: '数字で入力してください。',
  number_range: '{{min}}から{{max}}までの整数を入力してください。',
  amount_range: '¥1から¥9,999,999までの金額を入力してください。',
  temperature_range: '35.00〜42.00℃の範囲で入力してください。',
  too_far_ahead: '1年先までの日付を選んでください。',
  ends_before_start: '終了は開始より後にしてください。',

  expired: 'コードの有効期限が切れています。新しいコードをもらってください。',
  invalid: 'コードが正しくありません。もう一度確認してください。',
  used: 'このコードは使用済みです。新しいコードをもらってください。',
  full: 'すでにふたりで連携済みです。',
  couple_changed: '連携を解除する前の記録です。',

  storage_full: '端末の空き容量が足りません。空きを増やして、もう一度お試しください。',
  bad_address: 'wallet.example.com の形式でサーバーのアドレスを入力してください。',
  insecure_address:
    'このアドレスは暗号化されていません。https:// で始まるアドレスを使ってください。',
  unreachable: '接続できません。通信環境を確認して、もう一度お試しください。',
  timeout: 'サーバーから応答がありません。もう一度お試しください。',
  unknown: '問題が発生しました。もう一度お試しください。',
};

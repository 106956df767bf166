/** Signing in, signing up and resetting a password. */
export default {
  tagline: 'お金も、デートも、体調も。\nふたりでひとつに。',
  email: 'メールアドレス',
  password: 'パスワード',
  passwordHint: '8文字以上で入力してください。',
  signIn: 'ログイン',
  signUp: '新規登録',
  forgot: 'パスワードを忘れた場合',
  sessionEnded:
    'ログインの有効期限が切れました。もう一度ログインすると、未送信の変更も同期されます。',
  sessionEndedUnsent_one:
    'ログインの有効期限が切れました。もう一度ログインすると、未送信の変更{{count}}件が同期されます。',
  sessionEndedUnsent_other:
    'ログインの有効期限が切れました。もう一度ログインすると、未送信の変更{{count}}件が同期されます。',
  accountDeleted: 'このアカウントは削除されました。この端末のデータも消去しました。',

  signUpTitle: 'アカウントを作成',
  signUpText: 'ひとりずつ登録してから、招待コードで連携します。',
  createAccount: '登録する',
  invitedText: 'パートナーから招待が届いています。登録すると、そのまま連携します。',
  haveInvite: '招待を受け取っている場合',
  haveAccount: 'アカウントを持っている場合',
  openNative: 'ネイティブアプリで開く',

  recoveryTitle: 'このコードを保管してください',
  recoveryText: 'パスワードを忘れたときに一度だけ使えます。この画面を閉じると再表示できません。',
  recoveryCode: '復旧コード',
  recoveryKept: '保管しました',

  resetTitle: 'パスワードの再設定',
  resetText: '保管してある復旧コードか、メールで届くコードを使います。',
  resetCode: '復旧コードまたはメールのコード',
  newPassword: '新しいパスワード',
  reset: '再設定する',
  mailCode: 'コードをメールで受け取る',
  mailSent: '登録済みのアドレスであれば、コードを送信しました。上の欄に入力してください。',
  noMail: 'このサーバーはメールを送信しません。管理者に再設定用のコードを依頼してください。',

  server: 'サーバー',
  noServer: 'タップしてアドレスを入力',
  serverAddress: 'サーバーのアドレス',
  serverHint: 'パートナーと同じサーバーを指定してください。招待を貼り付けることもできます。',
  unencrypted: 'この接続は暗号化されていません。信頼できるネットワークでのみ使ってください。',
  otherServer: {
    title: 'この招待のサーバーを使いますか？',
    text: 'サーバーの管理者は、記録した内容をすべて読めます。パートナーからの招待である場合だけ進んでください。',
    signsOut: '{{address}} からはログアウトします。そちらのアカウントは残ります。',
    use: 'このサーバーを使う',
    ignore: '招待を使わない',
  },

  homeScreen: {
    title: 'ホーム画面に追加しましょう',
    iphone: {
      how: 'Safariの共有ボタンから「ホーム画面に追加」を選びます。',
      afterwards: 'データはSafariとは別に保存されるので、追加したアプリでログインしてください。',
    },
    android: {
      how: 'Chromeの ⋮ メニューから「ホーム画面に追加」を選びます。',
      afterwards: 'ほかのアプリと同じように、オフラインでも開けます。',
    },
    thenPaste: '追加したアプリの新規登録で「招待を受け取っている場合」に招待を貼り付けてください。',
    copyInvite: '招待をコピー',
  },
};

export const errors = {
  bad_email: 'name@example.com の形式で入力してください。',
  bad_credentials: 'メールアドレスまたはパスワードが違います。',
  wrong_password: 'パスワードが違います。',
  email_first: '先に上の欄へメールアドレスを入力してください。',
  bad_code: 'コードが違うか、使用済みまたは期限切れです。',
  email_taken: 'このアドレスは登録済みです。ログインするか、パスワードを再設定してください。',
  signup_closed: 'このサーバーは新規登録を受け付けていません。',
  invite_needed: 'このサーバーは招待制です\nパートナーからの招待を入力するか、貼り付けてください。',
  invite_dead: 'この招待は使えなくなっています\n最新の招待をもらってください。',
  other_server: '別のサーバーの招待です\n招待のリンクから {{server}} を開いてください。',
  future_day: '今日以前の日付を選んでください。',
  too_many_attempts: '試行回数が多すぎます。{{minutes}}分後にもう一度お試しください。',
  tracker_taken: 'すでにパートナーが周期を記録しています。',
  code_length: '招待コードは6文字です。',
  expired: 'コードの有効期限が切れています\n最新のコードをもらってください。',
  invalid: 'コードが正しくありません\nもう一度確認するか、最新のコードをもらってください。',
  used: 'このコードは使用済みです\n最新のコードをもらってください。',
  full: 'すでに連携済みです\n連携できるのはふたりまでです。',
  bad_address: 'wallet.example.com の形式でサーバーのアドレスを入力してください。',
  insecure_address:
    'このアドレスは暗号化されていません。https:// で始まるアドレスを使ってください。',
};

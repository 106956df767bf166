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

  signUpTitle: 'アカウントを作成',
  signUpText: 'ひとりずつ登録してから、招待コードで連携します。',
  createAccount: '登録する',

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
  serverHint: 'パートナーと同じサーバーを指定してください。',
  unencrypted: 'この接続は暗号化されていません。信頼できるネットワークでのみ使ってください。',
};

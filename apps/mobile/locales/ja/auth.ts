import type { Translation } from "../translation";

export const auth: Translation<"auth"> = {
  tagline: "すべての試合を、チームみんなで記録。",
  email: "メールアドレス",
  password: "パスワード",
  passwordHint: "{{count}}文字以上",
  displayName: "お名前",
  displayNameHint: "チームのメンバーに表示されます",
  signIn: "ログイン",
  signOut: "ログアウト",
  unsentTitle: "未送信の編集を破棄してログアウトしますか？",
  unsent_other:
    "{{count}}件の編集がまだサーバーに届いていません。ログアウトすると、この端末から削除されます。",
  unsaved: "保存していないメモや入力があります。ログアウトすると、この端末から削除されます。",
  register: "アカウントを作成",
  forgot: "パスワードを忘れた方",
  forgotHelp:
    "このアプリはメールを送りませんが、復旧コードで新しいパスワードを設定できます。コードがない場合は、サーバーの管理者に、パスワード再設定用のリンクを依頼してください。",
  newHere: "はじめての方",
  wrongCredentials: "メールアドレスまたはパスワードが違います",
  appleFailed: "Appleでサインインできませんでした。もう一度お試しください。",
  unnamed: "メンバー",
  emailTaken: "このメールアドレスはすでに登録されています",
};

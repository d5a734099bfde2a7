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
  register: "アカウントを作成",
  newHere: "はじめての方",
  wrongCredentials: "メールアドレスまたはパスワードが違います",
  emailTaken: "このメールアドレスはすでに登録されています",
};

export const auth = {
  tagline: "Every match, kept by the whole team.",
  email: "Email",
  password: "Password",
  passwordHint: "At least {{count}} characters",
  displayName: "Your name",
  displayNameHint: "Shown to the other members of your team",
  signIn: "Sign in",
  signOut: "Sign out",
  register: "Create account",
  newHere: "New here?",
  wrongCredentials: "Wrong email or password",
  emailTaken: "An account with this email already exists",
};

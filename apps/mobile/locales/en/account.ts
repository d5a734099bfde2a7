export const account = {
  title: "Account",
  rename: "Change name",
  password: {
    change: "Change password",
    current: "Current password",
    new: "New password",
    wrong: "This is not your current password",
    endsSessions: "Your other devices will be signed out.",
    changed: "Password changed",
  },
  reset: {
    title: "Reset your password",
    submit: "Set password",
    done: "Password changed. Sign in with the new one.",
    spent:
      "This link is incomplete, has expired or was already used. If you have just set a password with it, sign in with that. Otherwise ask whoever runs your server for a new link.",
  },
  delete: {
    title: "Delete account",
    message: "You leave all your teams. What you entered stays with them, without your name.",
    choose: "Choose what happens to each team that you own.",
    placeholder: "Choose",
    unchosen: "Choose a new owner, or delete the team",
    handTo: "Hand over to {{name}}",
    deleteTeam: "Delete the team and all its records",
    submit: "Delete my account",
    confirmTitle: "Delete your account?",
    final: "This cannot be undone.",
    done: "Your account was deleted. Its data was removed from this device.",
  },
};

export const plan = {
  title: "Plan",
  names: { free: "Free plan", family: "Family plan" },
  see: "See the family plan",
  ad: "Ad",
  banner: "Player stats and more photos with the family plan",
  limits: {
    matches: "The free plan holds {{most}} matches a season.",
    players: "The free plan holds {{most}} players.",
    venues: "The free plan holds {{most}} venues.",
    photos: "The free plan holds {{most}} photo a match.",
    playerStats: "Recording each player's goals, assists, blocks and minutes needs the family plan.",
    profile: "Face photos, club history and training-centre history need the family plan.",
  },
  benefits: {
    stats: "Goals, assists, blocks and minutes for every player",
    photos: "Up to {{photos}} photos a match",
    profiles: "Face photos, club and training-centre history",
    unlimited: "Unlimited matches and players, and more venues",
    everyone: "No ads, and one plan covers the whole team",
  },
  products: {
    monthly: { name: "Monthly", terms: "Renews every month until you cancel.", buy: "Subscribe monthly" },
    yearlyWithoutTrial: { terms: "Renews every year until you cancel.", buy: "Subscribe yearly" },
    yearly: {
      name: "Yearly",
      terms:
        "Free for {{days}} days, then renews every year until you cancel. Cancel during the trial to pay nothing.",
      buy: "Start {{days}}-day free trial",
    },
  },
  status: {
    on: "Your team has the family plan",
    active: "Active",
    trial: "Free trial until {{date}}, then renews",
    renews: "Renews on {{date}}",
    ends: "Ends on {{date}}",
  },
  restore: "Restore purchases",
  nothingToRestore: "No active purchase was found for this team.",
  failed: "The payment did not go through. Your plan has not changed.",
  cancelled: "The purchase was cancelled. Your plan has not changed.",
  pending:
    "The store is waiting for approval or payment. When it is through, open the app and the plan starts.",
  unconfirmed:
    "The purchase could not be confirmed, and may have gone through. Retrying never charges twice.",
  arriving: "Your team has the family plan. It shows here once this device is back online.",
  otherTeam: "Your store account already has this subscription, for another team.",
  unavailable: "Purchases are unavailable here.",
  askOwner: "Ask the owner, {{name}}, to get the family plan. It covers everyone in the team.",
  kept: "If the plan ends, nothing is deleted: what you recorded stays readable.",
  keepsCharging:
    "Deleting does not cancel the family plan of {{name}}. If you pay for it, the store goes on charging you until you cancel it there.",
  manage: { apple: "App Store subscriptions", google: "Google Play subscriptions" },
  links: {
    privacy: "Privacy policy",
    terms: "Terms of use",
    support: "Get help",
    failed: "This device could not open {{address}}",
  },
  test: {
    title: "Test billing",
    hint: "This server takes test purchases. Nobody is charged.",
    price: "No charge (test)",
    fail: "Simulate a failed payment",
    cancel: "Simulate cancelling",
    expire: "Simulate expiry",
  },
};

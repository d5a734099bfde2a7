export const exportTexts = {
  team: "One ZIP file with the whole record. Its tables open in any spreadsheet, and Import reads them into another team.",
  child:
    "One ZIP file with the record of {{name}}, for the family to keep or to import into their next team.",
  holds: "What it holds",
  parts: {
    matches: "Matches, goals and shoot-outs",
    stats: "Each player's figures in each match",
    players: "Players and their histories",
    links: "Video links with their memos",
    venues: "Venues",
    childMatches: "The matches that they played in",
    childStats: "Their goals, assists, blocks and minutes",
    childProfile: "Their club and training-centre history",
  },
  childPrivacy: "Other players, match memos, video links and match photos are left out.",
  photos: "Include photos",
  photosHint: "In folders by date and opponent. Turn this off for a small file to import.",
  facePhoto: "Include their face photo",
  unsent: "Some edits on this device have not reached the server. They will be missing from the file.",
  download: "Download ZIP",
  started: "Your browser is saving “{{fileName}}”. Look for it in your downloads.",
};

export const profile = {
  face: { title: "Face photo", hint: "Only your team can see it.", replace: "Replace" },
  deleteEntry: "Delete {{name}}",
  clubHistory: {
    title: "Club history",
    add: "Add club",
    edit: "Edit club",
    club: "Club",
    from: "From",
    to: "To",
    toHint: "Leave empty for the current club.",
    span: "{{from}} – {{to}}",
    since: "Since {{from}}",
  },
  trainingCentre: {
    title: "Training centre",
    add: "Add selection",
    edit: "Edit selection",
    year: "Year",
    level: "Level",
    levelHint: "Such as district, regional or national.",
    note: "Note (optional)",
  },
};

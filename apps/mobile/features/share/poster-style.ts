import type { Outcome } from "@ysr/rules";
import { boldFont, fontFamily } from "@ysr/ui";
import { StyleSheet } from "react-native";

// A picture looks the same from every device, so it takes nothing from the theme.

export const POSTER_WIDTH = 360;
const MARGIN = 24;
export const INNER_WIDTH = POSTER_WIDTH - 2 * MARGIN;

const night = "#1B2B42";
const chalk = "#2A3E5A";
const mist = "#B9C8DC";
const paper = "#FBFAF6";
const ink = "#211F18";
const pencil = "#655F4E";
const gold = "#F5CE47";

export const onNight: Record<Outcome, string> = { win: "#7FE0AA", draw: "#F5E147", loss: "#F0837F" };
export const onPaper: Record<Outcome, string> = { win: "#17633F", draw: "#6F4C00", loss: "#A81F25" };

const plain = { fontFamily, fontWeight: "500" } as const;
const marking = { position: "absolute", borderColor: chalk, borderWidth: 2 } as const;

export const styles = StyleSheet.create({
  poster: { width: POSTER_WIDTH, minHeight: POSTER_WIDTH, backgroundColor: night },
  head: { flexGrow: 1, gap: 18, padding: MARGIN, justifyContent: "space-between", overflow: "hidden" },
  centreCircle: { ...marking, top: -110, right: -118, width: 260, height: 260, borderRadius: 130 },
  centreSpot: { ...marking, top: 15, right: 7, width: 10, height: 10, borderRadius: 5, borderWidth: 5 },
  halfwayLine: { position: "absolute", top: 0, bottom: 0, right: 11, width: 2, backgroundColor: chalk },
  stack: { gap: 4 },
  verdict: { gap: 8 },
  wrap: { flexDirection: "row", flexWrap: "wrap", alignItems: "center", gap: 8 },
  heading: { ...boldFont, color: gold, fontSize: 14, lineHeight: 19 },
  title: { ...boldFont, color: "white" },
  subtitle: { ...plain, color: mist, fontSize: 13, lineHeight: 18 },
  side: { flexDirection: "row", alignItems: "center", gap: 14 },
  grow: { flex: 1 },
  goals: { ...boldFont, color: "white", fontSize: 64, lineHeight: 72, minWidth: 72, textAlign: "center" },
  pill: { maxWidth: INNER_WIDTH, paddingHorizontal: 12, paddingVertical: 5, borderRadius: 6 },
  neutral: { backgroundColor: mist },
  placing: { borderWidth: 1.5, borderColor: gold, backgroundColor: night },
  pillText: { ...boldFont, color: night, fontSize: 15, lineHeight: 20 },
  placingText: { color: gold },
  detail: { ...boldFont, color: "white", fontSize: 14, lineHeight: 20 },
  tiles: { flexDirection: "row", flexWrap: "wrap", rowGap: 12 },
  figure: { ...boldFont, color: "white", fontSize: 26, lineHeight: 32 },
  figureLabel: { ...plain, color: mist, fontSize: 11, lineHeight: 15 },
  marks: { flexDirection: "row", flexWrap: "wrap", gap: 3 },
  mark: { width: 18, height: 18, borderRadius: 4, alignItems: "center", justifyContent: "center" },
  markText: { ...boldFont, color: night, fontSize: 10, lineHeight: 14 },
  frame: { overflow: "hidden", alignSelf: "flex-start" },
  face: { borderRadius: 60, marginTop: MARGIN, marginLeft: MARGIN },
  body: { gap: 16, padding: MARGIN, paddingVertical: 20, backgroundColor: paper },
  chapter: { ...boldFont, color: "#486284", fontSize: 12, lineHeight: 16, paddingBottom: 5 },
  line: { paddingVertical: 6, borderTopWidth: 1, borderColor: "#E2DFD7", gap: 1 },
  lineTop: { flexDirection: "row", gap: 12 },
  label: { ...plain, color: ink, fontSize: 14, lineHeight: 20, flex: 1 },
  value: { ...boldFont, color: ink, fontSize: 14, lineHeight: 20, maxWidth: 150, textAlign: "right" },
  note: { ...plain, color: pencil, fontSize: 11, lineHeight: 16 },
  foot: { paddingHorizontal: MARGIN, paddingVertical: 9, backgroundColor: "#142134" },
  madeWith: { ...plain, color: mist, fontSize: 10, lineHeight: 14 },
});

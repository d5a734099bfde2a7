export { StatsEditorScreen as default } from "@/features/players/editor/StatsEditorScreen";
